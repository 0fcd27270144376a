import { readFileSync } from 'node:fs';
import { getContents, getProvision, listActs } from '@traffic-law/pack/law';
import type { Sql } from '@traffic-law/pack/sql';
import fc from 'fast-check';
import { parse } from 'yaml';
import { spellCitation, type Choose } from './citationSpellings.ts';

export function seededChoice(seed: number): Choose {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 10_007 });
  let at = 0;
  return <T>(options: readonly T[]) => options[(numbers[at++ % numbers.length] ?? 0) % options.length] as T;
}

/** Citations of each kind of provision in each act, by any of the act's names. */
export async function generateCitations(pack: Sql, countOfEach: number, choose: Choose) {
  const catalogue = parse(readFileSync('content/acts.yaml', 'utf8')) as {
    nreg: string;
    aliases?: string[];
    citedAs?: string[];
  }[];
  const citations: { query: string; id: string; part: string | null }[] = [];
  for (const act of await listActs(pack)) {
    const listed = catalogue.find(({ nreg }) => nreg === act.nreg);
    const aliases = [...(listed?.aliases ?? []), ...(listed?.citedAs ?? [])];
    const heads = (await getContents(pack, act.id)).provisions.filter(({ number }) => number);
    const shapeOf = ({ kind, number }: (typeof heads)[number]) => kind + number.replace(/\w+/g, '1');
    for (const shape of new Set(heads.map(shapeOf))) {
      const alike = heads.filter((head) => shapeOf(head) === shape);
      for (let count = 0; count < countOfEach; count++) {
        const { id, kind, number } = choose(alike);
        const blocks = kind === 'article' ? (await getProvision(pack, id))?.blocks : [];
        const parts = blocks?.flatMap((block) => (block.kind === 'text' && block.part) || []) ?? [];
        const part = choose([null, choose(parts) ?? null]);
        citations.push({
          query: spellCitation({ kind, number, part }, { ...act, aliases }, choose),
          id,
          part,
        });
      }
    }
  }
  return citations;
}
