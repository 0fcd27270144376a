import { plainNumber } from '@traffic-law/core/ids';
import { readArticleRange, type ArticleNumber } from './articleNumbers.ts';
import { readOrdinals } from './ordinals.ts';

/** A run of articles, or some parts of one, that a paragraph gives to a body. */
export interface Grant {
  first: ArticleNumber;
  last: ArticleNumber;
  /** Absent for every part. */
  parts?: number[];
  exceptParts?: number[];
  scope?: string;
}

/** «частинами першою і другою статті 121», «абзац другий статті 135», or a number in a running list. */
const CITATION =
  /(?:(?<![\p{L}])(частин\p{L}*|абзац\p{L}*) ((?:[^\d()]|\([^()]*\))+?) статті )?(\d+(?:-\d+)*)/gu;
const EXCEPT_PARTS = /^(?:крім|за винятком) частин/;
/** It speaks of all the articles before it, not only of the last. */
const ABOUT_ALL = /^коли вони|вчинених військово/;

const tidy = (text: string) =>
  plainNumber(text)
    .replace(/['ʼ]/g, '’')
    .replace(/\s+/g, ' ')
    .replace(/ ?[-–] ?/g, '-')
    .replace(/ (?=[,.)])/g, '')
    // «(у частині порушень …)» is a limit, not the start of a list of parts.
    .replace(/(?<=[ув]) (?=частині)/g, '_');

/** The law does not always close its brackets. */
function bracketed(text: string): string {
  let depth = 0;
  for (let at = 0; at < text.length; at++) {
    depth += text[at] === '(' ? 1 : text[at] === ')' ? -1 : 0;
    if (depth === 0) return text.slice(1, at);
  }
  return text.slice(1).replace(/(?:,? (?:статт\S+|і|та))*[,. ]*$/, '');
}

/** The limit that follows a citation: in brackets, after a dash, or as «, крім …». */
function scopeIn(following: string): string | undefined {
  const scope = following.startsWith(' (')
    ? bracketed(following.slice(1))
    : /^(?:-|, (?=крім))(\p{L}[^()]*?)(?: \(|\)|, статт|$)/u.exec(following)?.[1];
  return scope?.replaceAll('_', ' ').trim();
}

function grantOf([, unit, ordinals = '', chain = '']: RegExpExecArray, following: string): Grant[] {
  const range = readArticleRange(chain);
  const scope = scopeIn(following);
  if (unit?.startsWith('абзац')) return [{ ...range, scope: `${unit} ${ordinals}` }];
  if (scope && EXCEPT_PARTS.test(scope)) return [{ ...range, exceptParts: readOrdinals(scope) }];
  if (!unit) return [{ ...range, scope }];
  // «частини п’ята (крім …) і шоста статті 41»: that limit is the fifth part's alone.
  const [, before, inner, after] = /^(.*) \((.*)\)(.*)$/.exec(ordinals) ?? [];
  if (!before) return [{ ...range, parts: readOrdinals(ordinals), scope }];
  return [
    { ...range, parts: readOrdinals(before), scope: inner },
    { ...range, parts: readOrdinals(after ?? ''), scope },
  ];
}

/** Reads the list in a paragraph such as «… розглядають справи …, передбачені статтями 45, 46 …». */
export function readGrants(paragraph: string): Grant[] {
  const text = tidy(paragraph).replace(/\((крім|за винятком) частин/g, '($1_частин');
  const citations = [...text.replace(/_частин/g, '_-астин').matchAll(CITATION)];
  const grants: Grant[] = [];
  let listStart = 0;
  citations.forEach((citation, at) => {
    const previous = citations[at - 1];
    const gap = previous ? text.slice(previous.index + previous[0].length, citation.index) : '';
    if (citation[1] || /статт/.test(gap)) listStart = grants.length;
    const following = text.slice(citation.index + citation[0].length, citations[at + 1]?.index);
    const found = grantOf(citation, following);
    const scope = found[0]?.scope;
    const sharers =
      scope && ABOUT_ALL.test(scope) ? grants.slice(listStart) : gap === ' і ' ? grants.slice(-1) : [];
    if (scope) for (const grant of sharers) grant.scope ??= scope;
    grants.push(...found);
  });
  return grants;
}
