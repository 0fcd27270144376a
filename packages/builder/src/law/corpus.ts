import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readPage, type Page } from '../page/index.ts';

/** The saved pages: those in the folder's `acts/`, or else in the folder itself. */
export async function listPages(corpusDir: string): Promise<string[]> {
  if (!existsSync(corpusDir)) throw new Error(`There is no corpus folder at ${corpusDir}`);
  const folder = existsSync(join(corpusDir, 'acts')) ? join(corpusDir, 'acts') : corpusDir;
  const names = (await readdir(folder)).filter((name) => /^[^.].*\.html?$/i.test(name));
  return names.sort().map((name) => join(folder, name));
}

export async function loadPage(file: string): Promise<Page> {
  try {
    return readPage(await readFile(file, 'utf8'));
  } catch (cause) {
    throw new Error(`${file}: ${(cause as Error).message}`, { cause });
  }
}
