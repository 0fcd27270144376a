import { matchPattern, vaguenessOf } from '@traffic-law/core/query';
import type { Lexicon, TermPostings } from './lexicon.ts';
import type { TypedWord } from './spelling.ts';
import { WEIGHTS } from './weights.ts';

/** One way in which a document can answer a word of the query. */
export interface Alternative {
  list: TermPostings;
  quality: number;
  /** How many of the query's words it answers at once. */
  breadth: number;
}

/** A word of the query that counts. */
export interface Slot {
  word: string;
  /** Its part of the query; the weights of a query's slots add up to 1. */
  weight: number;
  alternatives: Alternative[];
}

type Choices = Map<number, { quality: number; breadth: number }>;

const MOST_ALTERNATIVES = 20;
/** A last «за» or «про» may be a filler or a word's beginning, so it counts, but not in full. */
const BEGUN_FILLER = 0.5;

function offer(choices: Choices | undefined, term: number, quality: number, breadth = 1): void {
  if (quality > (choices?.get(term)?.quality ?? 0)) choices?.set(term, { quality, breadth });
}

function weightOf({ word, senses, begun }: TypedWord): number {
  const [first] = senses;
  const vagueness = begun ? Math.max(vaguenessOf(word), BEGUN_FILLER) : vaguenessOf(word);
  return first ? first.term.weight * first.quality * vagueness : 0;
}

/** For each word: its senses, their kin and synonyms, and the meaning of each expression that it is a part of. */
function choicesOf(words: readonly TypedWord[]): Choices[] {
  const choices = words.map((): Choices => new Map());
  const hasStem = (at: number, stem: string) =>
    words[at]?.senses.some(({ term }) => term.stem === stem) ?? false;
  words.forEach(({ senses }, at) => {
    for (const { term, quality } of senses) {
      offer(choices[at], term.id, quality);
      for (const [id, closeness] of term.related) offer(choices[at], id, quality * closeness);
      for (const [pattern, meanings] of term.expressions) {
        const places =
          matchPattern(pattern, at, hasStem)?.filter((place) => words[place] && weightOf(words[place])) ?? [];
        for (const place of places) {
          for (const [id, closeness] of meanings)
            offer(choices[place], id, quality * closeness, places.length);
        }
      }
    }
  });
  return choices;
}

/** `minor` are the words that name an act: they say where to look more than what for. */
export async function fillSlots(
  lexicon: Lexicon,
  words: readonly TypedWord[],
  minor: readonly string[],
): Promise<Slot[]> {
  const choices = choicesOf(words);
  const wanted = words
    .map((typed, at) => ({
      word: typed.word,
      weight: weightOf(typed) * (minor.includes(typed.word) ? WEIGHTS.actName : 1),
      best: [...(choices[at] ?? [])].sort((a, b) => b[1].quality - a[1].quality).slice(0, MOST_ALTERNATIVES),
    }))
    .filter(({ word, weight }, at) => weight > 0 && words.findIndex((other) => other.word === word) === at);
  const lists = await lexicon.postings([...new Set(wanted.flatMap(({ best }) => best.map(([id]) => id)))]);

  const slots = wanted.flatMap(({ word, weight, best }) => {
    const alternatives = best.flatMap(([id, choice]) => {
      const list = lists.get(id);
      return list ? [{ list, ...choice }] : [];
    });
    // A Russian word or slang that no text has is wholly what it translates to.
    const top = alternatives[0]?.quality;
    if (!top) return [];
    return [
      { word, weight, alternatives: alternatives.map((one) => ({ ...one, quality: one.quality / top })) },
    ];
  });
  const total = slots.reduce((sum, { weight }) => sum + weight, 0);
  return slots.map((slot) => ({ ...slot, weight: slot.weight / total }));
}
