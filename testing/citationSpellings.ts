import { displayNumber } from '@traffic-law/core/ids';
import { namesOf } from '../packages/builder/src/search/namesOf.ts';

type Act = Parameters<typeof namesOf>[0];

interface Cited {
  kind: string;
  number: string;
  part: string | null;
}

/** Takes one of several ways to write a thing. */
export type Choose = <T>(options: readonly T[]) => T;

const MARKERS: Record<string, string[]> = {
  article: ['ст.', 'ст', 'стаття', 'статті', 'статтею', 'статья', 'статьи'],
  point: ['п.', 'п', 'пункт', 'пункту', 'пунктом', 'пункта'],
  sign: ['знак', 'знака', 'дорожній знак', 'дорожный знак', 'зн.'],
  marking: ['розмітка', 'розмітки', 'дорожня розмітка', 'разметка'],
  part: ['ч.', 'ч', 'частина', 'частини', 'частиною', 'часть', 'части'],
  section: ['розділ', 'розділу', 'розд.', 'р.', 'раздел', 'раздела'],
  item: ['п.', 'пункт', 'пп.', 'абз.', 'абзац', 'подпункт'],
};

const CYRILLIC = 'йцукенгшщзхїфівапролджєячсмитьбюыЙЦУКЕНГШЩЗХЇФІВАПРОЛДЖЄЯЧСМИТЬБЮЫ.,’"№';
const LATIN = 'qwertyuiop[]asdfghjkl;\'zxcvbnm,.sQWERTYUIOP{}ASDFGHJKL:"ZXCVBNM<>S/?`@#';

/** The same keys, pressed with the English layout on. A dot inside a number stays a dot. */
const inEnglishLayout = (text: string) =>
  text.replace(/[\dIVX]\.(?=\d)|./gi, (keys) => LATIN[CYRILLIC.indexOf(keys)] ?? keys);

const closedUp = (text: string) => text.replace(/(?<=[а-яі.]) (?=\d)|(?<=\d) (?=[а-яі])/gi, '');

/** One of the many ways in which people cite a provision. */
export function spellCitation({ kind, number, part }: Cited, act: Act, choose: Choose): string {
  const marked = (role: string, value: string) => `${choose(MARKERS[role] ?? [])} ${value}`;
  const written = (plain: string) =>
    choose([
      plain,
      displayNumber(plain),
      plain.replace(/^([\d.]+)-(\d+)$/, choose(['$1($2)', '$1 прим $2'])),
    ]);

  const [, section, own = number] = /^([IVX]+)\.(.+)$/.exec(number) ?? [];
  const isPicture = kind === 'sign' || kind === 'marking';
  const name = isPicture
    ? choose(['', '', 'ПДР'])
    : choose(namesOf(act)).replace(/^Про .+/, choose(['$&', 'ЗУ «$&»', 'Закону України "$&"']));
  // Beside an act's own number, only a marker tells which number is which.
  const bare = !isPicture && !/\d/.test(name) && choose([true, false, false, false]);
  const joined = choose([true, false, false]);
  const shown = written(joined ? number : own);
  const pieces = [bare ? shown : marked(kind, shown)];
  if (section && !joined)
    pieces.push(
      marked('section', choose([section, section.replace(/^I+$/, (ones) => 'І'.repeat(ones.length))])),
    );
  if (part) pieces.push(marked('part', written(part)));
  if (part && !bare && choose([true, false, false])) pieces.push(marked('item', choose(['1', '2', '3'])));
  if (choose([true, false])) pieces.reverse();

  const numbers = pieces.join(choose([' ', ' ', ', ']));
  const spaced = choose([numbers, numbers, closedUp(numbers)]);
  const text = choose([
    `${spaced} ${name}`,
    `${spaced} ${name}.`,
    `${name} ${spaced}`,
    `${name}, ${spaced}`,
    closedUp(`${numbers} ${name}`),
    closedUp(`${name} ${numbers}`),
    [pieces[0], name, ...pieces.slice(1)].join(' '),
  ]);
  const cased = choose([text, text.toLowerCase(), text.toUpperCase()]);
  return choose([cased, cased, cased, inEnglishLayout(cased)]);
}
