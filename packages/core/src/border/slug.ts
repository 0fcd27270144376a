import { fold } from '../text/index.ts';

const CYRILLIC = 'абвгґдеєжзиіїйклмнопрстуфхцчшщьюя';
const LATIN = 'a b v h g d e ie zh z y i i i k l m n o p r s t u f kh ts ch sh shch  iu ia'.split(' ');
const OPENING: Record<string, string> = { є: 'ye', ї: 'yi', й: 'y', ю: 'yu', я: 'ya' };

const romanise = (word: string) =>
  word.replace(
    /[^a-z\d]/g,
    (letter, at: number) => (at === 0 ? OPENING[letter] : undefined) ?? LATIN[CYRILLIC.indexOf(letter)] ?? '',
  );

/** «Рава-Руська» gives `rava-ruska`. */
export const slugOf = (name: string): string =>
  (fold(name).match(/[a-z\dа-яєіїґ]+/g) ?? []).map(romanise).join('-');
