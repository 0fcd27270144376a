import { FIELD_LABELS, type TextField } from '@traffic-law/core/draft';
import { defineStrings } from '../../i18n';

const hints = (byField: Partial<Record<TextField, string>>) => byField;

export const fieldStrings = defineStrings({
  uk: {
    labels: FIELD_LABELS,
    hints: hints({
      birthDate: 'День, місяць і повний рік',
      recording: 'Якщо запис вели: пристрій і його номер',
      suspension: 'Час і кому передано керування (ст. 266 КУпАП)',
      decision: 'Вид стягнення і розмір штрафу',
      officerName: 'Посада й ім’я перейдуть до наступної чернетки',
    }),
    problems: {
      date: 'Такої дати немає. Приклад: 29.03.2027',
      birthDate: 'Вкажіть день, місяць і рік із чотирьох цифр: 29.03.1990',
      time: 'Такого часу немає. Приклад: 21:40',
      vin: 'VIN має 17 латинських літер і цифр, без I, O та Q',
    },
    region: (name: string) => `Код українського номера: ${name}`,
    rightsExplained: 'Права й обов’язки за ст. 268 КУпАП роз’яснено',
    signatures: { signed: 'Підписано', refused: 'Відмова від підпису' },
  },
  en: {
    labels: {
      charge: 'Fabula or article',
      date: 'Date',
      time: 'Time',
      place: 'Place',
      person: 'Full name',
      birthDate: 'Date of birth',
      address: 'Home address',
      personDescription: 'Person description, document',
      vehicle: 'Make and model',
      plate: 'Plate',
      vin: 'VIN',
      circumstances: 'Circumstances',
      recording: 'Photo or video device',
      suspension: 'Removal from driving',
      witnesses: 'Witnesses: names, addresses',
      victims: 'Victims: names, addresses',
      damage: 'Material damage',
      explanation: 'The person’s explanation',
      decision: 'Decision',
      payment: 'Payment details',
      drawnOn: 'Drawn up on',
      drawnAt: 'Drawn up at',
      officerPost: 'Post and unit',
      officerName: 'Officer’s name',
      rightsExplained: 'Explanation of rights',
      signature: 'The person’s signature',
    },
    hints: hints({
      birthDate: 'Day, month and the full year',
      recording: 'If it was recorded: the device and its number',
      suspension: 'When, and who took the wheel (article 266)',
      decision: 'The penalty, and the amount of a fine',
      officerName: 'Your post and name carry over to the next draft',
    }),
    problems: {
      date: 'There is no such date. Example: 29.03.2027',
      birthDate: 'Give the day, the month and a four-digit year: 29.03.1990',
      time: 'There is no such time. Example: 21:40',
      vin: 'A VIN has 17 Latin letters and digits, without I, O and Q',
    },
    region: (name) => `Code on a Ukrainian plate: ${name}`,
    rightsExplained: 'Rights and duties under article 268 were explained',
    signatures: { signed: 'Signed', refused: 'Refused to sign' },
  },
});
