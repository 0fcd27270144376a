import { defineStrings } from '../../../i18n';

export const strings = defineStrings({
  uk: {
    title: 'Штраф за швидкість',
    about: 'Введіть обмеження і швидкість',
    limit: 'Обмеження, км/год',
    commonLimits: 'Звичайні обмеження',
    speed: 'Швидкість, км/год',
    notSpeed: (max: number) => `Введіть число від 1 до ${max}`,
    within: 'Перевищення немає',
    excess: (speed: string) => `Перевищення на ${speed} км/год`,
    details: 'Строки, фабула, текст закону',
    bands: 'Усі межі',
  },
  en: {
    title: 'Speeding fine',
    about: 'Enter the limit and the speed',
    limit: 'Limit, km/h',
    commonLimits: 'Common limits',
    speed: 'Speed, km/h',
    notSpeed: (max) => `Enter a number from 1 to ${max}`,
    within: 'Within the limit',
    excess: (speed) => `${speed} km/h over`,
    details: 'Deadlines, fabula, the law’s words',
    bands: 'All the bands',
  },
});
