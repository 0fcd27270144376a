import { plainNumber } from '@traffic-law/core/ids';
import { compareNumbers, follows, NUMBER } from '../text/numbers.ts';
import { isWords, type Piece } from './pieces.ts';

const PRINTED = new RegExp(`^(${NUMBER})\\.(?: |$|(?=[А-ЯІЇЄ]))`);
const ITEM = new RegExp(`^(${NUMBER}|[а-яґєії])[).] `);
const LONGEST_GAP = 8;

const printedNumber = ({ kind, text }: Piece) => {
  const number = kind === 'text' || kind === 'notice' ? PRINTED.exec(text)?.[1] : undefined;
  return number && plainNumber(number);
};

const removesParts = ({ note }: Piece) => note?.effect === 'removed' && note.subject === 'part';

const removedParts = (piece: Piece) => (removesParts(piece) && piece.note?.parts) || [];

/** Gives every piece the part that is open at it. A note goes with the words that it is about. */
function spread(pieces: Piece[], opens: ReadonlyMap<Piece, string>, derived: boolean): void {
  let part: string | undefined;
  for (const [at, piece] of pieces.entries()) {
    part = opens.get(piece) ?? part;
    const words = piece.inline && pieces.slice(at).find(isWords);
    const own = (words && opens.get(words)) || part;
    // A note about a part that is gone, or about the whole article, is not about the part above it.
    const isApart =
      piece.kind === 'notice' &&
      !opens.has(piece) &&
      !piece.inline &&
      piece.note?.effect === 'removed' &&
      !/^(?:point|paragraph)$/.test(piece.note.subject);
    // A remark is the whole article's, unless its part goes on after it.
    const next = piece.kind === 'note' && pieces.slice(at).find(({ kind }) => kind === 'text');
    const isRemark = piece.kind === 'note' && !piece.text.startsWith('*') && (!next || opens.has(next));
    if (!own || isApart || isRemark) continue;
    piece.part = own;
    if (derived) piece.derived = true;
  }
}

/** The pieces outside the passages that an amendment quotes. */
function unquoted(pieces: readonly Piece[]): Piece[] {
  let quoting = false;
  return pieces.filter(({ text }) => {
    const inside = quoting || /^["«“]/.test(text);
    quoting = inside && !/["»”][.;]$/.test(text);
    return !inside;
  });
}

/** The points of final provisions serve as their parts, where they form one rising run. */
export function numberPoints(pieces: Piece[]): void {
  const opens = new Map<Piece, string>();
  let last = '0';
  for (const piece of unquoted(pieces)) {
    const number = printedNumber(piece);
    if (!number) continue;
    if (compareNumbers(last, number) >= 0) return;
    opens.set(piece, (last = number));
  }
  spread(pieces, opens, false);
}

function printedParts(pieces: readonly Piece[]): Map<Piece, string> {
  const printed = new Set(pieces.map(printedNumber));
  const opens = new Map<Piece, string>();
  let last = '0';
  for (const piece of pieces) {
    const removed = removedParts(piece).filter((part) => !printed.has(part));
    const number = printedNumber(piece) ?? removed[0];
    if (number && follows(last, number, LONGEST_GAP)) opens.set(piece, (last = number));
    while (removed.includes(String(Number(last) + 1))) last = String(Number(last) + 1);
  }
  return opens;
}

/** A paragraph in the middle of a numbered list belongs to its item, however it begins. */
function interruptsList(following: readonly Piece[]): boolean {
  for (const { kind, text } of following) {
    const item = kind === 'text' ? ITEM.exec(text)?.[1] : undefined;
    if (item) return item !== '1' && item !== 'а';
  }
  return false;
}

function opensPart(pieces: readonly Piece[], at: number, previous: Piece | undefined): boolean {
  const { kind, text } = pieces[at] as Piece;
  if (!previous) return kind === 'text' || kind === 'table';
  if (kind !== 'text' || !/^["«“]?[А-ЯІЇЄҐA-Z]/.test(text)) return false;
  if (previous.kind === 'sanction') return !previous.text.endsWith(';');
  // A list whose last item was removed ends in a semicolon.
  const listEnded = pieces.slice(pieces.indexOf(previous), at).some(({ note }) => note?.effect === 'removed');
  const runsOn = /:$/.test(previous.text) || (/[;,\-–—]$/.test(previous.text) && !listEnded);
  return !runsOn && !interruptsList(pieces.slice(at + 1));
}

/** Whether the act cites this part of the article by name. */
export type IsCited = (part: string) => boolean;

/**
 * A note that gives no number stands in the place of the next part.
 * Outside offences, the parts after «Частину статті 24 виключено» are counted on without a gap (КЗпП 24).
 */
function holdsPlace(piece: Piece, pieces: readonly Piece[]): boolean {
  if (!removesParts(piece) || piece.note?.number || piece.inline) return false;
  return !/^\S+ статті/.test(piece.text) || pieces.some(({ kind }) => kind === 'sanction');
}

function countParts(pieces: readonly Piece[], isReused: (part: string) => boolean): Map<Piece, string> {
  const opens = new Map<Piece, string>();
  const gone = new Set<number>();
  let count = 0;
  let previous: Piece | undefined;
  for (const [at, piece] of pieces.entries()) {
    while (gone.has(count + 1)) count++;
    const named = holdsPlace(piece, pieces) ? [String(count + 1)] : removedParts(piece);
    const [removed, ...later] = named.filter((part) => Number(part) > count && !isReused(part));
    if (removed) {
      opens.set(piece, String((count = Number(removed))));
      for (const part of later) gone.add(Number(part));
      previous = undefined;
    } else if (opensPart(pieces, at, previous)) opens.set(piece, String(++count));
    if (isWords(piece) && piece.kind !== 'note') previous = piece;
  }
  return opens;
}

/**
 * A removed part keeps its number, unless a new part took it. That shows in a later note,
 * or in the act itself, which cites the number and never the one that the last part would have otherwise.
 */
function derivedParts(pieces: readonly Piece[], isCited: IsCited): Map<Piece, string> {
  const withGaps = countParts(pieces, () => false);
  const [lastPiece, last = ''] = [...withGaps].at(-1) ?? [];
  if (!lastPiece || !isWords(lastPiece) || !pieces.some(removesParts)) return withGaps;
  const addedAgain = pieces.flatMap(({ note }) => note?.addedPart ?? []);
  return countParts(pieces, (part) => addedAgain.includes(part) || (isCited(part) && !isCited(last)));
}

/** An article's parts: as it prints them or, where it prints none, by counting. */
export function numberParts(pieces: Piece[], isCited: IsCited): void {
  const first = pieces.find((piece) => piece.kind === 'text' || printedNumber(piece));
  // An article that was given a second part may leave its first without a number.
  const lacksFirst = !!first && !printedNumber(first) && pieces.map(printedNumber).find(Boolean) === '2';
  const isPrinted = lacksFirst || (!!first && !!printedNumber(first));
  const opens = isPrinted ? printedParts(pieces) : derivedParts(pieces, isCited);
  // Once a live part has the number, the note that removed the old one would only mislead.
  const live = new Set([...opens].flatMap(([piece, part]) => (isWords(piece) ? part : [])));
  for (const piece of pieces) {
    const removed = removedParts(piece);
    if (!opens.has(piece) && removed.length && removed.every((part) => live.has(part)))
      piece.kind = 'history';
  }
  if (lacksFirst) opens.set(first, '1');
  spread(pieces, opens, !isPrinted);
  if (lacksFirst) for (const piece of pieces) if (piece.part === '1') piece.derived = true;
}
