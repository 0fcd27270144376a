import { defineStrings } from '../../i18n';

export const strings = defineStrings({
  uk: {
    crash: 'Щойно сталася ДТП?',
    crashAbout: 'Що робити на місці. Безкоштовно',
    premiumOnly: 'Інструменти із замком входять до Преміуму.',
    groups: { duty: 'На службі', road: 'У дорозі', joining: 'Вступ' },
    tools: {
      Shifts: ['Графік змін', 'Календар, години за місяць і нічні'],
      Drafts: ['Чернетка протоколу', 'Постанова чи протокол за фабулою'],
      Vin: ['Розшифрування VIN', 'Марка, країна, рік і контрольна цифра'],
      Calculator: ['Калькулятор штрафу', 'Неоподатковувані мінімуми у гривнях'],
      Checklist: ['Європротокол', 'Чи можна без поліції, і що робити далі'],
      Border: ['Черги на кордоні', 'Легкові й вантажівки за пунктами пропуску'],
      Cameras: ['Камери', 'Де стоять і яке там обмеження'],
      Standards: ['Нормативи для кандидатів', 'Фізична підготовка для служби та ЗВО МВС'],
    },
  },
  en: {
    crash: 'Just had a crash?',
    crashAbout: 'What to do at the scene. Free',
    premiumOnly: 'The tools with a lock are part of Premium.',
    groups: { duty: 'On duty', road: 'On the road', joining: 'Joining the police' },
    tools: {
      Shifts: ['Shift schedule', 'A calendar, with monthly and night hours'],
      Drafts: ['Offence record draft', 'A ruling or a record, from a fabula'],
      Vin: ['VIN decoder', 'Make, country, year and check digit'],
      Calculator: ['Fine calculator', 'Non-taxable minimums in hryvnia'],
      Checklist: ['Accident checklist', 'Whether a European report will do, and what comes next'],
      Border: ['Border queues', 'Cars and lorries at each crossing'],
      Cameras: ['Cameras', 'Where they stand, and the limit there'],
      Standards: ['Candidate standards', 'Fitness norms for service and ministry universities'],
    },
  },
});
