import { plainNumber } from '@traffic-law/core/ids';
import { joinLines, type Line } from '../text/lines.ts';
import { follows, INDEX } from '../text/numbers.ts';
import { endsTitle, headingAt, RANK, topicAt, type FoundHeading } from './headings.ts';
import type { DraftSection, Outline } from './outline.ts';

const ARTICLE = new RegExp(`^[СC]таття (\\d+(?:${INDEX}|(?:-\\d+)+)?)(?:\\.\\s*|$)([^]*)$`);
const FINAL = /^(?:прикінцеві|перехідні|заключні)(?: (?:та|і) перехідні)? положення$/i;
const ENACTS = /^1\. Цей (?:Закон|Кодекс) наб[иу][рв]ає чинності/;
const FINAL_TITLE = 'Прикінцеві та перехідні положення';

const finalKey = (title: string) => (/^перехідні/i.test(title) ? 'transitional' : 'final');

/** A code or a law: sections, and articles headed «Стаття N». */
class ArticleReader {
  /** Final provisions quote whole articles and chapters of the acts that they amend. */
  private inFinal = false;
  private lastNumber = '0';
  private readonly headings: (RegExpExecArray | null)[];
  private readonly lastHeadingAt: number;
  /** In the Constitution an article has no title: its text begins after the number. */
  private readonly untitled: boolean;

  constructor(
    private readonly outline: Outline,
    private readonly lines: readonly Line[],
  ) {
    this.headings = lines.map(({ text }) => ARTICLE.exec(text));
    this.lastHeadingAt = this.headings.findLastIndex(Boolean);
    const titles = this.headings.flatMap((heading) => heading?.[2] || []);
    this.untitled = titles.filter((title) => /[.:]$/.test(title)).length > titles.length / 2;
  }

  read(): void {
    for (let at = 0; at < this.lines.length;) {
      const line = this.lines[at] as Line;
      at +=
        this.article(line, at) ||
        this.section(line, at) ||
        this.finalProvisions(line, at) ||
        this.other(line, at);
    }
  }

  // Each of these answers how many lines it took.

  private article(line: Line, at: number): number {
    const [, printed, rest = ''] = this.headings[at] ?? [];
    const number = printed && plainNumber(printed);
    if (!number || (this.inFinal && !follows(this.lastNumber, number))) return 0;
    this.lastNumber = number;
    const next = this.lines[at + 1]?.text ?? '';
    const runsOn = !this.untitled && !!rest && endsTitle(next);
    const title = this.untitled ? '' : joinLines(runsOn ? `${rest} ${next}` : rest);
    const draft = this.outline.open('article', number, title);
    if (!rest && this.outline.removedNumber({ ...line, text: '' }, 'article')) draft.stub = true;
    this.outline.add({ text: this.untitled ? rest : '', notes: line.notes });
    return runsOn ? 2 : 1;
  }

  private section(line: Line, at: number): number {
    const heading = headingAt(this.lines, at);
    if (!heading) return 0;
    if (FINAL.test(heading.title)) return this.finalSection(heading, at);
    if (this.inFinal) {
      this.outline.add(heading.title ? line : { ...line, shape: 'heading' });
      return 1;
    }
    this.outline.openSection(heading);
    if (line.notes.length && !heading.title) this.outline.openText(this.outline.sectionKey(), heading.label);
    this.outline.add({ text: '', notes: line.notes });
    return heading.lineCount;
  }

  private finalSection(heading: FoundHeading, at: number): number {
    this.inFinal = true;
    // The Criminal Code's final provisions have sections of their own, which start again from I.
    if (heading.label === 'Розділ I') {
      this.outline.closeSections();
      this.outline.openText(finalKey(heading.title), heading.title);
      this.outline.add({ text: heading.label, notes: [], shape: 'heading' });
      return heading.lineCount;
    }
    this.outline.closeSections(heading.rank < RANK.chapter ? 0 : heading.rank);
    this.outline.openSection(heading);
    const next = this.lines.findIndex(({ text }, index) => index >= at + heading.lineCount && text);
    if (!this.headings[next]) this.outline.openText(finalKey(heading.title), heading.title);
    return heading.lineCount;
  }

  private finalProvisions(line: Line, at: number): number {
    const { current } = this.outline;
    const headed = FINAL.test(line.text);
    // Where the heading is lost, they show by numbering that starts again after the last article.
    const restarts = () =>
      !this.inFinal &&
      line.text.startsWith('1. ') &&
      (at > this.lastHeadingAt || ENACTS.test(line.text)) &&
      current?.kind === 'article' &&
      current.lines.some(({ text }) => text.startsWith('1. ')) &&
      !current.lines.some(({ text }) => text.startsWith('Примітк'));
    if (!headed && !restarts()) return 0;

    this.inFinal = true;
    if (headed && current && FINAL.test(current.title) && !current.lines.length) {
      this.outline.add({ ...line, shape: 'heading' });
      return 1;
    }
    this.outline.closeSections();
    this.outline.openText(finalKey(line.text), headed ? line.text : FINAL_TITLE);
    if (!headed) this.outline.add(line);
    return 1;
  }

  private other(line: Line, at: number): number {
    const { outline } = this;
    const started = !this.inFinal && this.lastNumber !== '0';
    const article = started && outline.removedNumber(line, 'article');
    const section = started && outline.removedNumber(line, 'section');
    const topic =
      started && this.mayBeTopic(line) && topicAt(this.lines, at, (next) => !!this.headings[next]);
    if (article && article !== outline.current?.number) outline.addStub('article', article, line);
    else if (topic) outline.openSection(topic);
    else {
      if (section && outline.current)
        outline.openText(`removed-${section.replace(' ', '-')}`, removedTitle(line));
      outline.add(line);
    }
    return 1;
  }

  /** A part that lacks its full stop is no heading: its number goes on from the article's. */
  private mayBeTopic({ text }: Line): boolean {
    const { current } = this.outline;
    return (
      !current ||
      (/^\d+\. /.test(text) &&
        text.length < 120 &&
        this.outline.section?.rank === RANK.topic &&
        follows(this.outline.section.label, String(parseInt(text))))
    );
  }
}

const removedTitle = ({ notes: [note = ''] }: Line) =>
  note.replace(/ (?:виключен|втрати).*/, '').replace(/^Главу/, 'Глава');

/**
 * A copy that kept one heading of a rank, and not the first, has lost the others.
 * Nothing says where that section ends, so it keeps only its first chapter.
 */
function loosenOrphans({ sections }: Outline): void {
  const isOrphan = (section: DraftSection) =>
    section.rank === RANK.section &&
    !/ (?:I|1)$/.test(section.label) &&
    sections.filter(({ rank, title }) => rank === section.rank && !FINAL.test(title)).length === 1;
  for (const orphan of sections.filter(isOrphan)) {
    for (const child of sections.filter(({ parent }) => parent === orphan).slice(1))
      child.parent = orphan.parent;
  }
}

export function readArticles(outline: Outline, lines: readonly Line[]): void {
  new ArticleReader(outline, lines).read();
  loosenOrphans(outline);
}
