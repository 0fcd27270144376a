import type { Liability } from '@traffic-law/core/sanctions';
import { isInForce, type Block, type Provision } from '@traffic-law/pack/law';
import { afterRuling, rulingsOn, strikesWhole } from './rulings.ts';
import { isSanction, sanctionTexts, type SanctionText } from './sanctionTexts.ts';
import { parseSanction, type ParsedSanction } from './sentence/parseSanction.ts';

export interface PunishedPart {
  part: string;
  /** Empty unless every sanction of the part was understood. */
  liabilities: Liability[];
  problems: string[];
}

const refused = (problem: string): ParsedSanction => ({ liabilities: [], problem });

function readSanction({ text, above }: SanctionText, isAlone: boolean, rulings: string[]): ParsedSanction {
  const standing = rulings.reduce<string | null>(
    (words, ruling) => words && afterRuling(words, ruling),
    text,
  );
  if (!standing) return refused('some of its words were struck down');
  const parsed = parseSanction(standing);
  if (isAlone || parsed.problem) return parsed;
  // Article 135 has one disposition and a sanction for each kind of transport, named in the line above it.
  if (!/^(?:\S{1,3}\) )?\p{Ll}/u.test(above)) return refused('two offences stand under one number');
  const condition = above.replace(/[\s,–-]+$/, '');
  return { liabilities: parsed.liabilities.map((liability) => ({ condition, ...liability })) };
}

function readPart(part: string, blocks: Block[], rulings: string[]): PunishedPart {
  const parsed = sanctionTexts(blocks).map((sanction, _, all) =>
    readSanction(sanction, all.length === 1, rulings),
  );
  const problems = [...new Set(parsed.flatMap(({ problem }) => problem ?? []))];
  return {
    part,
    liabilities: problems.length ? [] : parsed.flatMap(({ liabilities }) => liabilities),
    problems,
  };
}

/** The parts of an article that are law and have a sanction. */
export function readPunishedParts(provision: Provision): PunishedPart[] {
  const live = provision.blocks.filter(
    (block) => !block.void && (block.kind === 'text' || block.kind === 'sanction'),
  );
  const parts = new Set(live.filter(isSanction).flatMap(({ part }) => part ?? []));
  return [...parts].flatMap((part) => {
    const rulings = rulingsOn(part, provision.blocks);
    if (!isInForce(provision, part) || rulings.some(strikesWhole)) return [];
    return readPart(
      part,
      live.filter((block) => block.part === part),
      rulings,
    );
  });
}
