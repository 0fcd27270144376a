import { MAX_QUERY_LENGTH } from '@traffic-law/core/query';
import { countEn, countUk, defineStrings } from '../../i18n';

/** The law is Ukrainian, so these are too, in either language. */
export const EXAMPLES = ['130 ч1', 'без страховки', 'за що можуть зупинити', 'знак 3.29', 'сзч'];

export const strings = defineStrings({
  uk: {
    ask: 'Стаття або ваші слова',
    where: 'Де шукати',
    collections: {
      codes: 'Кодекси',
      rules: 'ПДР',
      fines: 'Штрафи',
      signs: 'Знаки',
      laws: 'Закони',
      constitution: 'Конституція',
      orders: 'Накази й пам’ятки',
      fabulas: 'Фабули',
    },
    kinds: { act: 'Увесь акт', offence: 'Штраф', memo: 'Пам’ятка', fabula: 'Фабула' },
    recent: 'Нещодавні запити',
    forget: (query: string) => `Прибрати: ${query}`,
    examples: 'Спробуйте',
    examplesAbout: 'Номер статті, закон своїми словами або точна фраза в лапках. Працює без мережі.',
    best: 'Найкращі збіги',
    practical: 'Штрафи й поради',
    found: (count: number) => countUk(count, 'збіг', 'збіги', 'збігів'),
    more: (count: number) => `Показати ще ${count}`,
    corrected: 'Показано результати для',
    notInForce: 'Не діє',
    byParts: 'Покарання залежить від частини',
    shorten: 'Скоротіть запит або скажіть іншими словами.',
    everywhere: 'Шукати всюди',
    tooLong: 'Запит задовгий',
    tooLongAbout: `Залиште щонайбільше ${MAX_QUERY_LENGTH} символів: вистачить кількох головних слів.`,
  },
  en: {
    ask: 'An article, or your own words',
    where: 'Where to search',
    collections: {
      codes: 'Codes',
      rules: 'Road rules',
      fines: 'Fines',
      signs: 'Signs',
      laws: 'Laws',
      constitution: 'Constitution',
      orders: 'Orders & memos',
      fabulas: 'Fabulas',
    },
    kinds: { act: 'The whole act', offence: 'Fine', memo: 'Memo', fabula: 'Fabula' },
    recent: 'Recent searches',
    forget: (query) => `Remove: ${query}`,
    examples: 'Try',
    examplesAbout:
      'An article’s number, your own words in Ukrainian, or an exact phrase in quotes. Works offline.',
    best: 'Best matches',
    practical: 'Fines and guidance',
    found: (count) => countEn(count, 'match', 'matches'),
    more: (count) => `Show ${count} more`,
    corrected: 'Showing results for',
    notInForce: 'Not in force',
    byParts: 'The penalty depends on the part',
    shorten: 'Try a shorter query, or other words.',
    everywhere: 'Search everywhere',
    tooLong: 'The query is too long',
    tooLongAbout: `Keep it to ${MAX_QUERY_LENGTH} characters: a few main words are enough.`,
  },
});
