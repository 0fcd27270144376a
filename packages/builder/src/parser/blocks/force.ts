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

/** The number in a note is that of the year when it was written, so the note is about the part that it stands before. */
function partAt(pieces: readonly Piece[], at: number): string | undefined {
  const { note, inline } = pieces[at] as Piece;
  const above = pieces.slice(0, at).findLast(isWords);
  const followsIts = !inline && !above?.derived && above?.part === note?.number;
  return ((!followsIts && pieces.slice(at).find(isWords)) || above)?.part;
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
      const blocks = words.filter((block) => part && block.part === part);
      Object.assign(piece, part && { part }, blocks[0]?.derived && { derived: true });
      // Under another number the part has been amended since, and may be law again: the note stays in sight and decides nothing.
      about = inline || part === note.number ? blocks : [];
    } else if (inline) about = note.subject === 'point' ? pointAt(following) : following.slice(0, 1);

    if (note.effect === 'voided') for (const block of about) block.void = true;
  }

  if (words.length)
    return words.some((block) => !block.void && (block.kind !== 'note' || kind !== 'article'));
  const isRemoved = pieces.some(({ note }) => note?.effect === 'removed' || note?.effect === 'voided');
  return !isRemoved && !!title;
}
