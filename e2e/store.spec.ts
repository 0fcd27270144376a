import { readFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { root } from '../scripts/run.ts';
import { storeContract } from '../testing/personal/storeContract.ts';
import { expect, screen, test } from './support/index.ts';

const script = buildSync({
  stdin: {
    contents: `export * from './apps/mobile/src/platform/recordStore.web.ts';
               export * from './testing/personal/storeContract.ts';`,
    resolveDir: root,
  },
  bundle: true,
  write: false,
  globalName: 'bare',
}).outputFiles[0].text;

/** The web store alone, on an empty page of the app's origin. */
async function openBareStore(page) {
  await page.route('**/bare', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/bare');
  await page.addScriptTag({ content: script });
}

test('IndexedDB keeps the store’s contract', async ({ page }) => {
  await openBareStore(page);
  for (const [index, { title, expected }] of storeContract.entries()) {
    const seen = await page.evaluate(
      (at) => bare.storeContract[at].run(bare.recordStore, `case${at}-`),
      index,
    );
    expect.soft(seen, title).toEqual(expected);
  }
});

test('two tabs that write at once lose nothing, and each hears of the other', async ({ page, context }) => {
  const tabs = [page, await context.newPage()];
  for (const tab of tabs) {
    await openBareStore(tab);
    await tab.evaluate(() => bare.recordStore.onOutsideChange((names) => (window.heard = names)));
  }
  const write = async (letter) => {
    for (let turn = 0; turn < 100; turn++) await bare.append(bare.recordStore, 'shared', letter);
  };
  await Promise.all(tabs.map((tab, index) => tab.evaluate(write, 'ab'[index])));
  const { value } = await page.evaluate(() => bare.recordStore.get('shared', 'letters'));
  expect([...value].sort().join('')).toBe('a'.repeat(100) + 'b'.repeat(100));
  for (const tab of tabs) await expect.poll(() => tab.evaluate(() => window.heard)).toEqual(['shared']);
});

test('a store saved in format 1 opens whole', async ({ page }) => {
  const saved = JSON.parse(readFileSync(`${root}/testing/personal/format1/indexedDb.json`, 'utf8'));
  await openBareStore(page);
  await page.evaluate(({ name, version, table, keyPath, indexes, rows }) => {
    const opening = indexedDB.open(name, version);
    opening.onupgradeneeded = () => {
      const store = opening.result.createObjectStore(table, { keyPath });
      for (const [index, path] of Object.entries(indexes)) store.createIndex(index, path);
      for (const row of rows) store.put(row);
    };
    return new Promise((resolve) => (opening.onsuccess = () => resolve(opening.result.close())));
  }, saved);

  const read = await page.evaluate(
    (rows) => Promise.all(rows.map(({ collection, id }) => bare.recordStore.get(collection, id))),
    saved.rows,
  );
  expect(read).toEqual(saved.rows);
  await page.goto('/profile/notes');
  const notes = saved.rows.filter(({ collection }) => collection === 'notes');
  expect(notes).toHaveLength(3);
  for (const { value } of notes)
    await expect(screen(page).getByText(value.text)).toBeVisible({ timeout: 60_000 });
});
