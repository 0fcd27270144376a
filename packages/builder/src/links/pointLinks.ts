import { plainNumber } from '@traffic-law/core/ids';
import type { Link } from '@traffic-law/pack/law';
import { AND, latinRoman, NUMBER, numeralsIn, ROMAN } from '../parser/index.ts';
import type { Scope } from './scope.ts';

const POINT = `(?:\\d+\\.)*${NUMBER}`;
const LETTER = '(?: ?["“«][а-яґєії]["”»])?';
const MENTION = new RegExp(
  `(?<![а-яіїє])(?:[Пп]ід)?[Пп]ункт[а-яії]* (${POINT}(?:${LETTER}${AND}${POINT})*)(?: (цього розділу)| розділу (${ROMAN}))?`,
  'dg',
);
const EACH_POINT = new RegExp(POINT, 'g');

/** «пунктом 12.4 цих Правил», «пунктами 3, 4 розділу I цієї Інструкції», «пункті 2 цього розділу». */
export function pointLinks(text: string, scope: Scope): Link[] {
  if (!text.includes('ункт')) return [];
  const { provision, provisions, names } = scope;
  return [...text.matchAll(MENTION)].flatMap((match) => {
    const [words, , thisSection, numeral] = match;
    const end = match.index + words.length;
    const owner = thisSection ? 'this' : names.ownerAfter(text, end);
    const span = match.indices?.[1];
    const section = thisSection ? /^([IVX]+)\./.exec(provision.number)?.[1] : numeral && latinRoman(numeral);
    if (!span || (thisSection && !section)) return [];

    return numeralsIn(text, span, EACH_POINT, ([number]) => plainNumber(number)).flatMap((point, at) => {
      const isDotted = point.number.includes('.');
      // A plain number followed by more of an address, or called a sub-point, is an item of something else.
      if (!isDotted && (/^[Пп]ід/.test(words) || /^ (?:част|стат|пункт|прим|додат)/.test(text.slice(end))))
        return [];
      const isOwn = owner === 'this' || (isDotted && owner === 'unnamed' && scope.speaksOnlyOfItself());
      const actId = isOwn ? provision.actId : owner && typeof owner === 'object' && owner.actId;
      const to = `${actId}:${section && !isDotted ? `${section}.` : ''}${point.number}`;
      if (!actId || provisions.get(to)?.kind !== 'point') return [];
      return { start: at ? point.start : match.index, end: point.end, to };
    });
  });
}
