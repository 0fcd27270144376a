import { defineStrings } from '../i18n';

export const strings = defineStrings({
  uk: {
    part: (number: string) => `Частина ${number}`,
    wartime: {
      martialLaw: (part: string) => `Воєнний стан: частина ${part}`,
      specialPeriod: (part: string) => `Особливий період: частина ${part}`,
    },
    notInForce: 'Не діє',
    voidWords: 'Цей текст не діє',
    open: 'Відкрити',
    missing: 'Цього тексту немає в завантаженому довіднику.',
  },
  en: {
    part: (number) => `Part ${number}`,
    wartime: {
      martialLaw: (part) => `Martial law: part ${part}`,
      specialPeriod: (part) => `Special period: part ${part}`,
    },
    notInForce: 'Not in force',
    voidWords: 'These words are not in force',
    open: 'Open',
    missing: 'This text is not in the downloaded reference.',
  },
});
