import {
  isFiller,
  isNumber,
  latinReadings,
  russianLetterReadings,
  vaguenessOf,
  wordsIn,
} from '@traffic-law/core/query';
import { completions, guess, type Guess, type Sense } from './guesses.ts';
import type { Lexicon, Term } from './lexicon.ts';
import { FOLLOWER_LETTERS } from './schema.ts';

export interface TypedWord extends Guess {
  word: string;
}

/** Later words of a longer query are left out, and later unknown ones are not guessed at. */
const MOST_WORDS = 32;
const MOST_GUESSES = 6;

const byWord = (terms: readonly Term[]) => new Map(terms.map((term) => [term.word, term]));

/** The query as typed or, where its Latin letters make more sense so, in Cyrillic. */
export async function inRightAlphabet(lexicon: Lexicon, query: string): Promise<string> {
  const readings = latinReadings(query);
  if (!readings.length) return query;
  const options = [query, ...readings].map((text) => ({ text, words: wordsIn(text) }));
  const known = byWord(await lexicon.byWords(options.flatMap(({ words }) => words)));
  const scores = options.map(({ words }) =>
    words.reduce((sum, word) => sum + (known.has(word) && !isNumber(word) ? word.length ** 2 : 0), 0),
  );
  const best = Math.max(...scores);
  // Other things being equal, as with an unfinished word, the layout is the likeliest cause.
  if ((best <= 1 || best === scores[1]) && !/[а-яєії]/i.test(query)) return readings[0] ?? query;
  return options[scores.indexOf(best)]?.text ?? query;
}

/** Two words that a missing space has joined. */
async function splitInTwo(lexicon: Lexicon, word: string): Promise<TypedWord[]> {
  if (word.length < 6 || word.length > 40 || isNumber(word)) return [];
  const cuts = Array.from({ length: word.length - 5 }, (_, at) => [
    word.slice(0, at + 2),
    word.slice(at + 2),
  ]);
  const known = byWord(await lexicon.byWords(cuts.flat()));
  const pair = cuts
    .map((pieces) => pieces.flatMap((piece) => known.get(piece) ?? []))
    .find(({ length }) => length === 2);
  return (pair ?? []).map((term) => ({
    word: term.word,
    correction: term.word,
    senses: [{ term, quality: 1 }],
  }));
}

/** What a word of a few letters becomes after the words before it: «круговий р». */
async function finishAfter(
  lexicon: Lexicon,
  before: string[],
  word: string,
  known: Map<string, Term>,
): Promise<Sense[]> {
  const previous = known.get(before.filter((one) => !isFiller(one)).at(-1) ?? '');
  if (!previous || isNumber(word)) return [];
  const quality = word.length > 2 && known.has(word) ? 0.7 : 1;
  return (await lexicon.following(previous, word)).map((term) => ({ term, quality }));
}

/** Finds what each word may be. A word that the pack knows is never corrected. */
export async function readWords(
  lexicon: Lexicon,
  typed: readonly string[],
  unfinished: boolean,
): Promise<TypedWord[]> {
  const words = typed.slice(0, MOST_WORDS);
  const pairs = words.slice(1).map((word, at) => `${words[at]}${word}`);
  const known = byWord(await lexicon.byWords([...words, ...pairs, ...words.flatMap(russianLetterReadings)]));

  // A space typed for an apostrophe, or by a slip: «сп яніння».
  for (let at = 0; at < words.length - 1; at++) {
    const [left = '', right = ''] = words.slice(at);
    const broken = !known.has(left) || (!known.has(right) && right.length > 2) || /^[бпмф]$/.test(left);
    if (broken && !isNumber(left) && known.has(left + right)) words.splice(at, 2, left + right);
  }

  let guessesLeft = MOST_GUESSES;
  const read = async (word: string, at: number): Promise<TypedWord[]> => {
    const last = unfinished && at === words.length - 1;
    const term = [word, ...russianLetterReadings(word)].map((spelling) => known.get(spelling)).find(Boolean);
    const next =
      last && word.length <= FOLLOWER_LETTERS
        ? await finishAfter(lexicon, words.slice(0, at), word, known)
        : [];
    if (next.length)
      return [{ word, senses: term?.weight && word.length > 2 ? [{ term, quality: 1 }, ...next] : next }];
    if (term) {
      const more = last ? await completions(lexicon, term.word, true) : [];
      return [
        {
          word,
          senses: [{ term, quality: 1 }, ...more],
          ...(term.word !== word && { correction: term.word }),
        },
      ];
    }
    if (vaguenessOf(word) < 1 || guessesLeft-- <= 0) return [{ word, senses: [] }];
    const guessed = await guess(lexicon, word, last);
    const pieces = guessed.senses.length ? [] : await splitInTwo(lexicon, word);
    return pieces.length ? pieces : [{ word, ...guessed }];
  };
  return (await Promise.all(words.map(read))).flat();
}
