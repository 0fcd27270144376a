import { NotUnderstood } from './measures.ts';
import { NUMBER_WORD } from './numerals.ts';
import { TIMED_START } from './penalties.ts';

// Some stretches of a sanction fit no grammar. Each is passed over only while it hides no sum and no penalty.

const A_SUM = 'штраф|мінімум|грив|грн|кратн|кож(?:ен|н)|розрахунку|подвійн|потрійн|двічі';
const MONEY = `${A_SUM}|розмір|відсот|процент|%`;
const ANOTHER_PENALTY = `${TIMED_START}|конфіскаці|видворенн|затриманн|\\. \\p{Lu}`;
/** The start of an amount, misspelt or not. */
const AMOUNT_START = `\\d|(?:^| )(?:${NUMBER_WORD}|від (?!імені|форм))`;
/** «за тонну», «не більше ніж»: these are about the sum, not about the offender. */
const RATE_OR_LIMIT =
  '(?<!(?:відповідальн|нагляд|контрол)\\S*) за (?!винятком)|щодня|щоденно|не (?:більш|менш)|повторн';

function refusing(...patterns: string[]): (words: string) => string {
  const hidden = new RegExp(patterns.join('|'), 'u');
  return (words) => {
    if (hidden.test(words)) throw new NotUnderstood(`«${words.trim()}» may bear on the penalty`);
    return words;
  };
}

/** What is confiscated or forbidden. */
export const objectWords = refusing(MONEY, ANOTHER_PENALTY);
/** The case in which a step applies; it may well speak of per cent. */
export const conditionWords = refusing(A_SUM, ANOTHER_PENALTY);
/** The price of which a fine is a multiple. */
export const priceWords = refusing(MONEY, ANOTHER_PENALTY, ', але ');

const offenderWords = refusing(MONEY, ANOTHER_PENALTY, AMOUNT_START, RATE_OR_LIMIT);

export function subjectWords(words: string, following: string): string {
  const isBareNumber = /^ (?![ву] розмірі|від |до |накладення|штраф|попередження|-)/.test(following);
  if (isBareNumber) throw new NotUnderstood(`«${words}» may hide a number`);
  return offenderWords(words);
}
