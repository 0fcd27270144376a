import { NUMBER } from '../text/numbers.ts';
import type { Draft } from '../outline/outline.ts';
import { isWords, type Piece } from './pieces.ts';

const OPENS_ITEM = new RegExp(`^${NUMBER}\\) `);
const OPENS_POINT = new RegExp(`^${NUMBER}\\. `);

/** A numbered point with the paragraphs under it. */
function pointAt(following: readonly Piece[]): Piece[] {
  const [first] = following;
  const isItem = OPENS_ITEM.test(first?.text ?? '');
  const end = following.findIndex(
    ({ text, part }, at) =>
      at > 0 && (part !== first?.part || OPENS_POINT.test(text) || (isItem && OPENS_ITEM.test(text))),
  );
  return following.slice(0, end < 0 ? undefined : end);
}

/** The number in a note is that of the year when it was written, so where the note stands decides. */
function partAt(pieces: readonly Piece[], at: number): string | undefined {
  const { note, inline } = pieces[at] as Piece;
  const above = pieces.slice(0, at).findLast(isWords)?.part;
  return !inline && above === note?.number ? above : (pieces.slice(at).find(isWords)?.part ?? above);
}

/** Marks the words that a note strikes down or suspends, and answers whether the provision as a whole is law. */
export function applyForce(pieces: Piece[], { kind, number, title }: Draft): boolean {
  const words = pieces.filter(isWords);
  for (const [at, piece] of pieces.entries()) {
    const { note, inline } = piece;
    if (note?.effect !== 'voided' && note?.effect !== 'qualified') continue;
    const following = pieces.slice(at).filter(isWords);
    let about: Piece[] = [];

    if (note.subject === kind && note.number === number) {
      about = words;
      delete piece.part;
      delete piece.derived;
    } else if (note.subject === 'part' && kind === 'article') {
      const part = partAt(pieces, at);
      about = part ? words.filter((block) => block.part === part) : [];
      Object.assign(piece, part && { part }, about[0]?.derived && { derived: true });
    } else if (inline) about = note.subject === 'point' ? pointAt(following) : following.slice(0, 1);

    if (note.effect === 'voided') for (const block of about) block.void = true;
  }

  if (words.length)
    return words.some((block) => !block.void && (block.kind !== 'note' || kind !== 'article'));
  const isRemoved = pieces.some(({ note }) => note?.effect === 'removed' || note?.effect === 'voided');
  return !isRemoved && !!title;
}
