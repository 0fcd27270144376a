import { plainNumber } from '../ids/index.ts';
import { fold } from '../text/index.ts';

const ORDINALS = ['перш', 'друг', 'трет', 'четверт', 'пят', 'шост', 'сьом', 'восьм', 'девят', 'десят'];
const ORDINAL_PART = new RegExp(
  `(частин[а-яії]*|ч\\.?) (${ORDINALS.join('|')})[а-яієї]{1,2}(?![а-яієї])`,
  'g',
);

export const latinNumeral = (numeral: string): string => numeral.replace(/х/g, 'x').replace(/і/g, 'i');

/** Folded words and numbers, with every way to write an inserted article, 122², 122(2), 122 прим 2, made `122-2`. */
export function citationTokens(text: string): string[] {
  const plain = fold(plainNumber(text))
    .replace(/(\d) *(?:[-^_]|прим\.?|з позначкою) *(?=\d)/g, '$1-')
    .replace(/(\d) ?\((\d+)\)/g, '$1-$2')
    .replace(/(\d) ?прим(?![а-яі])/g, '$1-1')
    .replace(/(?:п\.? *)?(?<![а-яa-zієї])([ivxіх]+)\.(?=\d)/g, 'розділ $1 п ')
    .replace(/(\d),(?=\d)/g, '$1.')
    .replace(/(\d)-(?:[аяй]|ша|га|тя|та)(?![а-яі])/g, '$1')
    .replace(ORDINAL_PART, (_, part: string, ordinal: string) => `${part} ${ORDINALS.indexOf(ordinal) + 1}`);
  const tokens = plain.match(/\d+(?:[./-]\d+)*(?:-[ivxlхі]+(?![а-я]))?|[a-zа-яёєіїґ]+|№/g) ?? [];
  return tokens.map((token) => (/^\d/.test(token) ? latinNumeral(token) : token));
}
