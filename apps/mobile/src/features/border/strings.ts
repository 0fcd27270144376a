import { defineStrings } from '../../i18n';

/** To the minute under a day, and to the hour beyond. */
function duration(minutes: number, [day, hour, minute]: [string, string, string]): string {
  const parts: [number, string][] =
    minutes < 1440
      ? [
          [Math.floor(minutes / 60), hour],
          [minutes % 60, minute],
        ]
      : [
          [Math.floor(minutes / 1440), day],
          [Math.floor((minutes % 1440) / 60), hour],
        ];
  return parts
    .filter(([amount]) => amount > 0)
    .map(([amount, unit]) => `${amount}\u00a0${unit}`)
    .join(' ');
}

export const strings = defineStrings({
  uk: {
    title: 'Черги на кордоні',
    country: 'Країна',
    favourites: 'Обрані',
    outbound: 'на виїзд з України',
    staleAdvice: 'Черги вже можуть бути іншими.',
    favour: (name: string) => `Додати до обраних: ${name}`,
    unfavour: (name: string) => `Прибрати з обраних: ${name}`,
    cars: 'Легкові',
    lorries: 'Вантажівки',
    wait: 'Чекати легковим, орієнтовно',
    duration: (minutes: number) =>
      minutes ? `≈\u00a0${duration(minutes, ['дн', 'год', 'хв'])}` : 'без черги',
    closed: 'Пункт пропуску закрито',
    carsBarred: 'не пропускають',
    uncounted: 'Скільки авто стоїть перед пунктом, невідомо',
    old: 'застаріло',
    eQueue: 'єЧерга для вантажівок',
    booked: 'У черзі',
    paused: 'призупинено',
    waitUnknown: 'час невідомий',
    sources: 'Джерела',
    method:
      'Час очікування — це оцінка: кількість легкових, поділена на швидкість їх оформлення. Для вантажівок її немає. Черги з боку сусідньої країни не враховано.',
    guard: 'Державна прикордонна служба України',
    guardTerms: 'Кількість авто й швидкість оформлення. Ліцензія CC BY 4.0',
    eQueueName: 'єЧерга',
    eQueueTerms: 'Електронні черги вантажівок і їхній час очікування',
  },
  en: {
    title: 'Border queues',
    country: 'Country',
    favourites: 'Favourites',
    outbound: 'leaving Ukraine',
    staleAdvice: 'The queues may have changed.',
    favour: (name: string) => `Add to favourites: ${name}`,
    unfavour: (name: string) => `Remove from favourites: ${name}`,
    cars: 'Cars',
    lorries: 'Lorries',
    wait: 'Cars’ wait, estimated',
    duration: (minutes: number) => (minutes ? `≈\u00a0${duration(minutes, ['d', 'h', 'min'])}` : 'no queue'),
    closed: 'The crossing is closed',
    carsBarred: 'not let through',
    uncounted: 'How many vehicles stand at the crossing is unknown',
    old: 'out of date',
    eQueue: 'єЧерга lorry queues',
    booked: 'Booked',
    paused: 'paused',
    waitUnknown: 'wait unknown',
    sources: 'Sources',
    method:
      'The wait is an estimate: the cars in the queue divided by the rate at which cars are cleared. There is none for lorries. Queues on the far side are not counted.',
    guard: 'State Border Guard Service of Ukraine',
    guardTerms: 'Vehicle counts and clearance rates. Licensed CC BY 4.0',
    eQueueName: 'єЧерга',
    eQueueTerms: 'Virtual lorry queues and their waits',
  },
});
