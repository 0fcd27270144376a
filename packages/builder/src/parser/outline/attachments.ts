import { plainNumber } from '@traffic-law/core/ids';
import { isCapitals, joinLines, type Line } from '../text/lines.ts';
import { compareNumbers, NUMBER } from '../text/numbers.ts';
import { isUnpunctuated } from './headings.ts';
import type { Outline } from './outline.ts';

const ANNEX = new RegExp(`^(?:Додаток|ДОДАТОК)(?: (?:№ ?)?(${NUMBER}))?(?:$|\\n)`);
const APPROVED = /^ЗАТВЕРДЖЕНО(?:$|\s)/;
const SIGNER = /(?:^|\s)[А-ЯІЄ]\. ?(?:[А-ЯІЄ]\. ?)?[А-ЯІЇЄ][А-ЯІЇЄа-яіїє'’-]{2,}(?:$|[\t\n])/;
const ADOPTED = /^Конституція України\nприйнята/;

const isSigned = ({ text, shape }: Line) =>
  ADOPTED.test(text) || (SIGNER.test(text) && text.length < (shape === 'table' ? 400 : 60));

/** An act in the order of its page. */
export interface Pieces {
  /** The order or the law that approves the document. */
  cover: Line[];
  body: Line[];
  /** Signatures, annexes and further approved documents. */
  tail: Line[];
}

export function splitPieces(lines: Line[], hasCover: boolean): Pieces {
  const start = hasCover
    ? Math.max(
        0,
        lines.findIndex(({ text }) => APPROVED.test(text)),
      )
    : 0;
  const rest = lines.slice(start);
  // A law with articles may have a signed cover too, so its end is looked for after the first article.
  const first = hasCover ? 0 : rest.findIndex(({ text }) => /^Стаття \d/.test(text));
  // «І. Терміни» above a first point is a heading, not a name.
  const signsOff = (line: Line, at: number) =>
    isSigned(line) && !/^(?:Стаття |1\. )/.test(rest[at + 1]?.text ?? '');
  let end = rest.findIndex(
    (line, at) => at > first && (ANNEX.test(line.text) || APPROVED.test(line.text) || signsOff(line, at)),
  );
  if (end < 0) end = rest.length;
  // The signer's office stands above the name.
  const isOffice = (line?: Line) =>
    !!line && line.text.length < 50 && /^[^\d.;:]*[а-яіїє][^\d.;:]*$/.test(line.text);
  if (rest[end] && isSigned(rest[end] as Line)) while (isOffice(rest[end - 1])) end--;
  return { cover: lines.slice(0, start), body: rest.slice(0, end), tail: rest.slice(end) };
}

export function addCover(outline: Outline, cover: readonly Line[]): void {
  if (!cover.length) return;
  outline.openText('cover', 'Акт про затвердження').lines.push(...cover);
  outline.current = null;
}

/** The first lines in capitals name an annex. */
function nameOf(lines: readonly Line[]): string {
  const top = lines.slice(1, 7);
  const start = top.findIndex(
    ({ text, shape }) => !shape && isCapitals(text.split('\n')[0] ?? '') && !/ЗАТВЕРДЖУЮ/.test(text),
  );
  if (start < 0) return '';
  const [first, second] = top.slice(start);
  const runsOn =
    second &&
    !first?.text.includes('\n') &&
    /^[А-ЯІЇЄ]+$/.test(first?.text ?? '') &&
    (isUnpunctuated(second) || /^[а-яіїє]/.test(second.text));
  return joinLines(`${first?.text} ${runsOn ? second.text : ''}`.replace(/_+/g, ''));
}

export function addTail(outline: Outline, tail: readonly Line[], actTitle: string): void {
  outline.closeSections();
  const first = outline.drafts.length;
  let lastAnnex = '0';
  for (const line of tail) {
    const annex = ANNEX.exec(line.text);
    const removed = /^Додаток/.test(line.notes[0] ?? '') && outline.removedNumber(line, 'section');
    const number = annex?.[1] ?? (removed || '');
    // Numbering that starts again is that of the last annex's own annexes.
    const own = plainNumber(number);
    const isNested = !!own && compareNumbers(own, lastAnnex) <= 0;
    if (own && !isNested) lastAnnex = own;
    if (annex || removed)
      outline.openText(
        number ? `annex-${isNested ? `${lastAnnex}.` : ''}${own}` : 'annex',
        `Додаток ${number}`.trim(),
      );
    else if (APPROVED.test(line.text)) outline.openText('approved', 'Затверджений документ');
    // A copy of the portal's page for people ends with the act's card.
    else if (line.text === actTitle) outline.openText('source', 'Відомості про документ');
    else if (!outline.current) outline.openText('signature', 'Підписи');
    outline.add(line);
  }
  for (const draft of outline.drafts.slice(first)) {
    const name = /^(?:annex|approved)/.test(draft.key) ? nameOf(draft.lines) : '';
    if (name) draft.title = draft.key === 'approved' ? name : `${draft.title}. ${name}`;
  }
}
