import type { Penalty, PenaltyKind } from '@traffic-law/core/sanctions';
import { conditionWords, objectWords, priceWords, subjectWords } from './freeText.ts';
import { AMOUNT, NotUnderstood, numberOf, readAmount, readTerm, SAME_TERM, TERM } from './measures.ts';
import { NUMBER } from './numerals.ts';
import { OPEN_ENDED, PENALTY_START, PLAIN, TIMED, TIMED_START } from './penalties.ts';

export type Token =
  | { type: 'penalty'; penalty: Penalty; sameTerm?: boolean }
  | { type: 'subject' | 'condition'; words: string }
  | { type: 'fineWord' | 'or' | 'with' | 'and' | 'comma' | 'step' | 'optional' | 'filler' };

type Rule = [pattern: string, read: (match: RegExpExecArray) => Token];

const FINE_WORD = '(?:накладенням? штрафу|накладення|штраф(?:у|ом)?)';
const OPTIONAL = ',? ?(?:або|чи) без так(?:ого|ої|их)';
const WITH = '(?:з|із|зі)';
const MULTIPLE = '[ву] (\\S+?)кратному розмірі (?:від )?(вартості [^;]+)';

const SUBJECT_END = `(?=[,:]? ?-? ?(?:${AMOUNT}|${MULTIPLE}|${FINE_WORD} |попередження))`;
const NEXT_CLAUSE = `(?:${FINE_WORD}|попередження|на (?:посадових|інших|водіїв|громадян|осіб|фізичних|працівників|керівників|юридичних|військовослужбовців|іноземців|власників|батьків)) `;
const OPEN_END = `(?=$|;|${OPTIONAL}|(?:,? (?:і|та|а)|,) ${NEXT_CLAUSE}|,? (?:чи|і|та) ${TIMED_START}|,? або (?:${PENALTY_START}|${FINE_WORD})|,? (?:та )?${WITH} (?:${PENALTY_START}|${FINE_WORD}))`;
const DEDUCTION = `(?: з відрахуванням (?:до )?${NUMBER} (?:відсотків|процентів) заробітку)?`;

const penalty = (kind: PenaltyKind, words: string, more?: Partial<Penalty>): Token => ({
  type: 'penalty',
  penalty: { kind, ...(kind === 'other' && { words }), ...more },
});

function multiple([words, times = '', price = '']: RegExpExecArray): Token {
  const base = priceWords(price);
  const of =
    base === 'вартості проїзду'
      ? 'fare'
      : /^вартості однієї години .*паркування/.test(base)
        ? 'parkingHour'
        : 'other';
  return penalty('fine', words, {
    multiple: { times: numberOf(times), of },
    ...(of === 'other' && { words: `штраф ${words}` }),
  });
}

const RULES: Rule[] = [
  [AMOUNT, ([words]) => penalty('fine', words, { amount: readAmount(words) })],
  [MULTIPLE, multiple],
  [FINE_WORD, () => ({ type: 'fineWord' })],
  [OPTIONAL, () => ({ type: 'optional' })],
  [', а в разі, якщо [^;]+? недостатнім, -', () => ({ type: 'or' })],
  ['- ([ув] разі [^;]+)', ([, words = '']) => ({ type: 'condition', words: conditionWords(words) })],
  ['(?<=попередження )громадян', ([words]) => ({ type: 'subject', words })],
  [
    `на (.+?)${SUBJECT_END}`,
    ({ 0: all, 1: words = '', index, input }) => ({
      type: 'subject',
      words: subjectWords(words, input.slice(index + all.length)),
    }),
  ],
  ...TIMED.map(([kind, name]): Rule => [
    `${name} (${TERM})${DEDUCTION}`,
    ([words, term = '']) =>
      term === SAME_TERM
        ? { type: 'penalty', penalty: { kind }, sameTerm: true }
        : penalty(kind, words, { term: readTerm(term) }),
  ]),
  ...PLAIN.map(([kind, name]): Rule => [name, ([words]) => penalty(kind, words)]),
  ...OPEN_ENDED.map(([kind, name]): Rule => [
    `${name}(.*?)${OPEN_END}`,
    ([words, object = '']) =>
      penalty(kind, words, /, якщо | у випадку/.test(objectWords(object)) ? { optional: true } : {}),
  ]),
  ['або|чи', () => ({ type: 'or' })],
  [WITH, () => ({ type: 'with' })],
  ['і|та|а', () => ({ type: 'and' })],
];

const MARKS: Record<string, Token> = {
  ',': { type: 'comma' },
  ';': { type: 'step' },
  '-': { type: 'filler' },
  ':': { type: 'filler' },
  ' ': { type: 'filler' },
};
const COMPILED = RULES.map(
  ([pattern, read]) => [new RegExp(`(?:${pattern})(?![\\p{L}’])`, 'uy'), read] as const,
);

function nextToken(text: string, at: number): [Token, length: number] {
  if (text[at] !== ' ')
    for (const [pattern, read] of COMPILED) {
      pattern.lastIndex = at;
      const match = pattern.exec(text);
      if (match) return [read(match), match[0].length];
    }
  const mark = MARKS[text.charAt(at)];
  if (!mark) throw new NotUnderstood(`unknown words: «${text.slice(at, at + 60)}»`);
  return [mark, 1];
}

/** Every word of the text ends up in some token, or the text is not understood. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (let at = 0; at < text.length;) {
    const [token, length] = nextToken(text, at);
    if (token.type !== 'filler') tokens.push(token);
    at += length;
  }
  return tokens;
}
