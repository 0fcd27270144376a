import { expect, type Locator, type Page } from '@playwright/test';

/** Writes a record into the browser's personal store, which the app must have opened once. */
export async function storeRecord(page: Page, collection: string, id: string, value: unknown): Promise<void> {
  await page.evaluate(
    (record) =>
      new Promise<void>((resolve, reject) => {
        const opening = indexedDB.open('personal');
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
          const writing = opening.result.transaction('records', 'readwrite');
          writing.objectStore('records').put(record);
          writing.oncomplete = () => {
            opening.result.close();
            new BroadcastChannel('personal').postMessage([record.collection]);
            resolve();
          };
        };
      }),
    { collection, id, group: '', order: 0, value },
  );
}

/** A first visit: accepts the notice, and waits for the pack and the tabs. */
export async function openApp(page: Page, path = '/'): Promise<void> {
  await page.goto(path);
  await page.getByRole('button', { name: /I understand|Зрозуміло/ }).click();
  await expect(page.getByRole('tablist')).toBeVisible({ timeout: 60_000 });
}

export async function grantPremium(page: Page): Promise<void> {
  const expiresAt = new Date(Date.now() + 30 * 86_400_000).toISOString();
  const entitlement = { active: true, plan: 'monthly', expiresAt, checkedAt: new Date().toISOString() };
  await storeRecord(page, 'preferences', 'entitlement', entitlement);
}

/** Airplane mode, once the page has cached itself. */
export async function goOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 60_000 });
  await page.context().setOffline(true);
}

export const openTab = (page: Page, name: string): Promise<void> => page.getByRole('tab', { name }).click();

/** The screen on top. Those beneath it and in other tabs stay in the page, so look for text inside this. */
export const screen = (page: Page): Locator =>
  page.getByTestId('screen').filter({ has: page.getByRole('heading', { level: 1 }) });
