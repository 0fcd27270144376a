import { join } from 'node:path';
import { Report } from '@traffic-law/builder/context';
import { readLaw } from '@traffic-law/builder/law';
import { createAnchor, locateAnchor } from '@traffic-law/core/anchors';
import { fingerprint } from '@traffic-law/core/text';
import { paragraphsOf } from '@traffic-law/pack/law';
import fc from 'fast-check';
import { paths } from '../apps/server/src/paths.ts';

export interface TrialResult {
  /** Ranges whose paragraph is still in the article, apostrophes and spacing aside; and how many were found there. */
  kept: number;
  found: number;
  /** Ranges found in their own paragraph after it was reworded. */
  foundReworded: number;
  /** Marks on other words, or on the same words in another paragraph. */
  wrong: string[];
}

const wordsIn = (text: string) => [...text.matchAll(/\S+/g)];

function sharedWords(a: string, b: string): number {
  const [few = [], many = []] = [a, b]
    .map((text) => wordsIn(text).map(([word]) => fingerprint(word)))
    .sort((x, y) => x.length - y.length);
  return few.filter((word) => many.includes(word)).length / few.length;
}

/** Bookmarks seeded ranges in the older editions, and looks for each in the current ones. */
export async function bookmarkTrial(corpus: string, ranges: number, seed: number): Promise<TrialResult> {
  const read = async (corpusDir: string) =>
    (await readLaw({ corpusDir, contentDir: paths.content, report: new Report() })).provisions;
  const [older, current] = [await read(join(corpus, 'older')), await read(corpus)];
  const paragraphs = [...older.values()].flatMap((provision) =>
    paragraphsOf(provision).flatMap((text, paragraph) =>
      /[а-я]{3}/i.test(text) ? { provision, paragraph, text } : [],
    ),
  );
  const draws = fc.sample(fc.noBias(fc.tuple(fc.nat(paragraphs.length - 1), fc.nat(), fc.nat(11))), {
    numRuns: ranges,
    seed,
  });
  const result: TrialResult = { kept: 0, found: 0, foundReworded: 0, wrong: [] };

  for (const [pick, from, length] of draws) {
    const { provision, paragraph, text } = paragraphs[pick] ?? {};
    if (!provision || paragraph === undefined || !text) continue;
    const words = wordsIn(text).filter(([word]) => /[\dа-яіїє]/i.test(word));
    const chosen = words.slice(from % words.length).slice(0, length + 1);
    const start = chosen[0]?.index ?? 0;
    const end = (chosen.at(-1)?.index ?? 0) + (chosen.at(-1)?.[0].length ?? 0);
    const before = paragraphsOf(provision);
    const after = paragraphsOf(current.get(provision.id) ?? { blocks: [] });
    const anchor = createAnchor(before, { paragraph, start, end });
    const place = anchor && locateAnchor(anchor, after);

    const same = (other: string) => fingerprint(other) === fingerprint(text);
    const kept = after.filter(same).length >= before.filter(same).length;
    if (kept) result.kept++;
    if (!place) continue;
    const now = after[place.paragraph] ?? '';
    const sameWords = fingerprint(now.slice(place.start, place.end)) === fingerprint(text.slice(start, end));
    const samePlace =
      same(now) && fingerprint(now.slice(0, place.start)) === fingerprint(text.slice(0, start));
    const reworded =
      !kept && !before.some((old) => fingerprint(old) === fingerprint(now)) && sharedWords(text, now) >= 0.5;
    if (sameWords && samePlace) result.found += Number(kept);
    else if (sameWords && reworded) result.foundReworded++;
    else result.wrong.push(`${provision.id} «${text.slice(start, end)}»\n  was: ${text}\n  now: ${now}`);
  }
  return result;
}
