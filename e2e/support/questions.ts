import { copyFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { openPack } from '@traffic-law/builder/sqlite';
import { expect, type Page } from '@playwright/test';
import Database from 'better-sqlite3';
import { paths } from '../../apps/server/src/paths.ts';
import { screen } from './app.ts';

/** Taps the right or a wrong option of the question on screen, which the pack tells, and gives its text. */
export async function answer(page: Page, rightly: boolean): Promise<string> {
  const radios = screen(page).getByRole('radio');
  await expect(radios.first()).toBeVisible();
  const text = (await screen(page).getByTestId('question').textContent()) ?? '';
  const options = (await radios.allTextContents()).map((option) => option.slice(1));
  const pack = openPack(paths.lastBuiltPack);
  const [found] = await pack.query<{ index: number }>(
    'SELECT correct_index AS "index" FROM questions WHERE text = ? AND options = ?',
    [text, JSON.stringify(options)],
  );
  pack.close();
  if (!found) throw new Error(`The pack has no question «${text}» with these options in this order`);
  await radios.nth(rightly ? found.index : (found.index + 1) % options.length).click();
  return text;
}

/** A copy of the built pack, as a later edition with these changes. */
export function packEditedBy(folder: string, sql: string): string {
  const file = join(folder, 'pack.db');
  mkdirSync(folder, { recursive: true });
  copyFileSync(paths.lastBuiltPack, file);
  new Database(file).exec(`UPDATE info SET version = version || '-edited'; ${sql}`).close();
  return file;
}
