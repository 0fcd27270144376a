import { displayNumber, parseRef, type Ref } from '@traffic-law/core/ids';
import type { Act, Block, Provision, ProvisionHead } from './types.ts';

const FULL = { article: 'Стаття', point: 'Пункт', sign: 'Знак', marking: 'Розмітка' };
const SHORT = { article: 'ст.', point: 'п.', sign: 'знак', marking: 'розмітка' };

type Numbered = Pick<ProvisionHead, 'kind' | 'number' | 'title'>;

/** «Стаття 122²»; empty for a text with no number. */
export const labelOf = ({ kind, number }: Numbered): string =>
  kind === 'text' ? '' : `${FULL[kind]} ${displayNumber(number)}`;

/** «Стаття 122². Невиконання водіями вимог про зупинку». */
export const headingOf = (head: Numbered): string => [labelOf(head), head.title].filter(Boolean).join('. ');

/** «ч. 2 ст. 122 КУпАП». */
export function cite(head: Numbered, act: Pick<Act, 'shortName'>, part?: string | null): string {
  if (head.kind === 'text') return `${head.title}, ${act.shortName}`;
  const partLabel = part ? `ч. ${displayNumber(part)} ` : '';
  return `${partLabel}${SHORT[head.kind]} ${displayNumber(head.number)} ${act.shortName}`;
}

/** A citation from the reference alone, for when the provision is not at hand. */
export function citeRef(ref: Ref, act: Pick<Act, 'shortName' | 'collection'>): string {
  const { prefix, number, part } = parseRef(ref);
  if (prefix === 'sign' || prefix === 'marking') return `${SHORT[prefix]} ${number}`;
  if (!/^[\dIVX]/.test(number)) return act.shortName;
  const kind = act.collection === 'rules' || act.collection === 'orders' ? 'point' : 'article';
  return cite({ kind, number, title: '' }, act, part);
}

/** What the reader shows without unfolding the history. */
export const visibleBlocks = (blocks: readonly Block[]): Block[] =>
  blocks.filter(({ kind }) => kind !== 'history');

/** The law's own words in a provision or in one of its parts, without editorial notes. */
export function wordsOf({ blocks }: Pick<Provision, 'blocks'>, part?: string | null): string {
  return blocks
    .filter((block) => block.kind !== 'history' && block.kind !== 'notice' && (!part || block.part === part))
    .map((block) => block.text)
    .join('\n');
}

/** Whether a provision, or one of its parts, is law. An excluded part has only a notice; a struck-down one has void words. */
export function isInForce(provision: Pick<Provision, 'blocks' | 'inForce'>, part?: string | null): boolean {
  if (!provision.inForce || !part) return provision.inForce;
  return provision.blocks.some(
    (block) => block.part === part && !block.void && block.kind !== 'history' && block.kind !== 'notice',
  );
}
