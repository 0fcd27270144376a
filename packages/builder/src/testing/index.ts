import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll } from '@jest/globals';
import type { Provision } from '@traffic-law/pack/law';
import { Report } from '../context/index.ts';
import { readLaw, type Law } from '../law/index.ts';

export interface PageFields {
  nreg?: string;
  asOf?: string;
  status?: string;
}

/** Invented paragraphs in the portal's markup. One that begins with a tag is put in as it is. */
export function portalPage(paragraphs: readonly string[], fields: PageFields = {}): string {
  const { nreg = '1-01', asOf = '01.03.2026', status = 'Чинний' } = fields;
  const body = paragraphs.map((text, at) =>
    text.startsWith('<') ? text : `<p><a name="n${at}"></a>\n${text} </p>`,
  );
  return `<html><head><meta name="Stan" content="${status}"><meta name="Nreg" content="${nreg}">
<title>Про вигадку ${nreg}</title></head><body><h3>Текст документа від ${asOf}:</h3>
<div id=article>\n${body.join('\n')}\n</div><hr></body></html>`;
}

export const CATALOGUE = `
- { nreg: 1-01, id: code, collection: codes, title: Кодекс, shortName: ВК, citedAs: [Вигаданого кодексу], penal: true }
- { nreg: 2-02, id: law, collection: laws, title: Про повітряних зміїв, shortName: Закон }
- { nreg: 3-03, id: statute, collection: laws, title: Статут, shortName: Статут, layout: statute }
- { nreg: 4-04, id: order, collection: orders, title: Наказ, shortName: Наказ, layout: order }
- { nreg: 5-05, id: pdr, collection: rules, title: Правила, shortName: Правила, layout: roadRules }
`;
const NREGS = { code: '1-01', law: '2-02', statute: '3-03', order: '4-04', pdr: '5-05' };

const root = mkdtempSync(join(tmpdir(), 'builder-'));
afterAll(() => rmSync(root, { recursive: true, force: true }));

/** A fresh folder with these files, removed when the suite ends. */
export function folderOf(files: Readonly<Record<string, string>>): string {
  const folder = mkdtempSync(join(root, 'case-'));
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), text);
  }
  return folder;
}

export type InventedActs = Partial<Record<keyof typeof NREGS, string[]>>;

export const corpusOf = (acts: InventedActs, fields?: PageFields): string =>
  folderOf(
    Object.fromEntries(
      Object.entries(acts).map(([id, paragraphs]) => [
        `${id}.html`,
        portalPage(paragraphs, { ...fields, nreg: NREGS[id as keyof typeof NREGS] }),
      ]),
    ),
  );

export interface TestLaw extends Law {
  ids: string[];
  report: Report;
  get(id: string): Provision;
}

export async function lawIn(corpusDir: string, contentDir: string): Promise<TestLaw> {
  const report = new Report();
  const law = await readLaw({ corpusDir, contentDir, report });
  const get = (id: string) => {
    const provision = law.provisions.get(id);
    if (!provision) throw new Error(`There is no ${id}`);
    return provision;
  };
  return { ...law, ids: [...law.provisions.keys()], report, get };
}

export const inventLaw = (acts: InventedActs): Promise<TestLaw> =>
  lawIn(corpusOf(acts), folderOf({ 'acts.yaml': CATALOGUE }));

/** `text 1`, `sanction 1 void`: each block's kind, part and force. */
export const shapeOf = ({ blocks }: Provision): string[] =>
  blocks.map((block) => [block.kind, block.part, block.void && 'void'].filter(Boolean).join(' '));
