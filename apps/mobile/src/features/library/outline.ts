import { plainNumber } from '@traffic-law/core/ids';
import { filterBy, fold } from '@traffic-law/core/text';
import type { Contents, ProvisionHead, Section } from '@traffic-law/pack/law';

export interface SectionLine {
  section: Section;
  depth: number;
  open: boolean;
  /** The first and last numbers inside it. */
  span: string[];
}

export type OutlineLine = SectionLine | { provision: ProvisionHead };

/** A section and those around it, outermost first. */
export function ancestry(sections: ReadonlyMap<number, Section>, id: number | null): Section[] {
  const section = id === null ? undefined : sections.get(id);
  return section ? [...ancestry(sections, section.parentId), section] : [];
}

export const sectionsById = ({ sections }: Contents): Map<number, Section> =>
  new Map(sections.map((section) => [section.id, section]));

/** The lines in sight, in reading order: a closed section hides all that is inside it. */
export function outline(contents: Contents, isOpen: (sectionId: number) => boolean): OutlineLine[] {
  const sections = sectionsById(contents);
  const listed = new Map<number, SectionLine>();
  const lines: OutlineLine[] = [];
  let path: [depth: number, section: Section][] = [];
  for (const provision of contents.provisions) {
    // Neighbours share a section, so its path is worked out once.
    if (path[path.length - 1]?.[1].id !== provision.sectionId)
      path = [...ancestry(sections, provision.sectionId).entries()];
    let inSight = true;
    for (const [depth, section] of path) {
      let line = listed.get(section.id);
      if (!line) {
        listed.set(section.id, (line = { section, depth, open: isOpen(section.id), span: [] }));
        lines.push(line);
      }
      if (provision.number) line.span[Math.min(line.span.length, 1)] = provision.number;
      inSight = line.open;
      if (!inSight) break;
    }
    if (inSight) lines.push({ provision });
  }
  return lines;
}

/** Provisions by a typed number (`122 2`, `ст. 122²`, `12,4`), the exact one first; or else by words of the title. */
export function findInContents({ provisions }: Contents, typed: string): ProvisionHead[] {
  const query = plainNumber(fold(typed))
    .trim()
    .replace(/^(стаття|ст|пункт|п)\.?\s*(?=\d)/, '');
  if (!/^\d[\d\s.,–-]*$/.test(query)) {
    const matches = filterBy(query);
    return provisions.filter(({ title, lead }) => matches(fold(title || lead)));
  }
  // People type any separator for any other.
  const digitsOf = (number: string) => (number.match(/\d+/g) ?? []).join(' ');
  const wanted = digitsOf(query);
  const closeness = (number: string) => (number === wanted ? 0 : number.startsWith(`${wanted} `) ? 1 : 2);
  return provisions
    .filter(({ number }) => digitsOf(number).startsWith(wanted))
    .sort((a, b) => closeness(digitsOf(a.number)) - closeness(digitsOf(b.number)));
}
