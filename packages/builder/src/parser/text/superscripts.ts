import { displayNumber } from '@traffic-law/core/ids';

const raise = (index: string) => displayNumber(`0-${index}`).slice(1);

const LABEL = /^[{" ]*(?:[СC]таття )?([\d.]*\d) - (\d+(?:-\d+)?) ?[.)]/;
const CHAIN = /(?<![\d.])\d+(?:\.\d+)*(?: - \d+(?:\.\d+)*(?:-\d+)?)+/g;
const NAMES_ONE = /(?:статт[яю]|статтею|пункт(?:у|ом|і)?|глав(?:а|и|і|у|ою)|розділ(?:у|ом|і)?) $/i;
const ROMAN_INDEX = /((?:розділ|глав)\S* [IVXІХ]+) - ?(\d\d?)(?!\d)/gi;
const SQUARE_OR_CUBE = /(?<=\/)([скд]?м) - ([23])(?![,.]?\d)/g;

/** The indexed numbers that an act gives to its own articles and points: `9-27`, `172-1-2`. */
export function ownNumbers(texts: readonly string[]): Set<string> {
  return new Set(texts.flatMap((text) => LABEL.exec(text)?.slice(1).join('-') ?? []));
}

/** A range rises, so a number that is no greater than the one before it can only be its index. */
function isIndex(base: string, next: string, known: ReadonlySet<string>, isLast: boolean): boolean {
  if (next.includes('.')) return false;
  if (known.has(`${base}-${next}`) || base.includes('.'))
    return known.has(`${base}-${next}`) || next.length < 2;
  return Number(next) < Number(base) || (next === base && isLast && next.length < 2);
}

function mendChain(chain: string, before: string, known: ReadonlySet<string>): string {
  const [first = '', ...rest] = chain.split(' - ');
  let text = first;
  let base: string | null = first;
  for (const [at, token] of rest.entries()) {
    const [next = '', second] = token.split('-');
    const isLast = at === rest.length - 1;
    const named = rest.length === 1 && !next.includes('.') && next.length < 3 && NAMES_ONE.test(before);
    if (base === null || !(named || isIndex(base, next, known, isLast))) {
      text += ` - ${token}`;
      base = second ?? next;
    } else if (!second || known.has(`${base}-${token}`) || (isLast && Number(second) <= Number(next))) {
      text += raise(token);
      base = null;
    } else {
      text += `${raise(next)}-${second}`;
      base = second;
    }
  }
  return text;
}

/**
 * The portal prints a superscript as ` - 2`, exactly like the dash of a range:
 * «127 - 1 - 128 - 1» is 127¹ - 128¹, and «121 - 126» is as it stands.
 */
export function restoreSuperscripts(text: string, known: ReadonlySet<string>): string {
  if (!/ - ?\d/.test(text)) return text;
  return text
    .replace(CHAIN, (chain, at: number) => mendChain(chain, text.slice(Math.max(0, at - 12), at), known))
    .replace(ROMAN_INDEX, (_, name: string, index: string) => name + raise(index))
    .replace(SQUARE_OR_CUBE, (_, unit: string, power: string) => unit + raise(power));
}
