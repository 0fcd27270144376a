import type { Liability } from '@traffic-law/core/sanctions';
import { isInForce, type Block, type Provision } from '@traffic-law/pack/law';
import { parseSanction } from './sentence/parseSanction.ts';

export interface PunishedPart {
  part: string;
  /** Empty unless every sanction of the part was understood. */
  liabilities: Liability[];
  problems: string[];
}

/** Article 135 has one disposition and a sanction for each kind of transport, named in the line above it. */
const conditionIn = (block: Block | undefined) => block?.text.replace(/[\s,–-]+$/, '');

function readPart(part: string, blocks: Block[]): PunishedPart {
  const sanctions = blocks.filter(({ kind }) => kind === 'sanction');
  const liabilities: Liability[] = [];
  const problems: string[] = [];
  for (const sanction of sanctions) {
    const parsed = parseSanction(sanction.text);
    if (parsed.problem) problems.push(parsed.problem);
    const condition = sanctions.length > 1 ? conditionIn(blocks[blocks.indexOf(sanction) - 1]) : undefined;
    liabilities.push(
      ...parsed.liabilities.map((liability) => ({ ...(condition && { condition }), ...liability })),
    );
  }
  return { part, liabilities: problems.length ? [] : liabilities, problems };
}

/** The parts of an article that are law and have a sanction. */
export function readPunishedParts(provision: Provision): PunishedPart[] {
  const live = provision.blocks.filter(
    (block) => !block.void && (block.kind === 'text' || block.kind === 'sanction'),
  );
  const parts = new Set(live.flatMap(({ kind, part }) => (kind === 'sanction' && part ? part : [])));
  return [...parts]
    .filter((part) => isInForce(provision, part))
    .map((part) =>
      readPart(
        part,
        live.filter((block) => block.part === part),
      ),
    );
}
