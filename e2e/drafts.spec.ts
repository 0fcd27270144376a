import type { Page } from '@playwright/test';
import { button, expect, goOffline, grantPremium, openApp, screen, test } from './support/index.ts';

const field = (page: Page, name: string) => screen(page).getByRole('textbox', { name, exact: true });

async function copy(page: Page): Promise<string> {
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await button(screen(page), /Copy$/).click();
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(clipboard).not.toBe('');
  return clipboard();
}

test('offline, a fabula is free to read and copy, and drafting from it is premium', async ({ page }) => {
  await openApp(page, '/fabulas');
  await goOffline(page);
  await screen(page).getByRole('searchbox').fill('червоний');
  await button(screen(page), /Проїзд на червоний/).click();
  await expect(screen(page).getByText('Unofficial sample')).toBeVisible();
  await expect(button(screen(page), /510/)).toBeVisible();
  await expect(button(screen(page), /8\.7\.3/)).toBeVisible();
  await screen(page).getByRole('radio', { name: 'Woman' }).click();
  expect(await copy(page)).toMatch(/проїхала .* ч\. 2 ст\. 122 КУпАП\.$/);

  await button(screen(page), 'Draft from this').click();
  await expect(page).toHaveURL(/tools\/draft/);
  await expect(field(page, 'Plate')).toBeHidden();
  await grantPremium(page);
  await expect(field(page, 'Plate')).toBeVisible();
});

test('a draft is saved as typed, found, duplicated and deleted, and nothing is sent', async ({ page }) => {
  await openApp(page, '/tools/drafts');
  await grantPremium(page);
  const sent: string[] = [];
  page.on('request', (request) => sent.push(decodeURIComponent(request.url()) + request.postData()));

  await button(screen(page), 'New draft').click();
  await button(screen(page), 'Choose a fabula').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('п’яний за кермом');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /алкогольного сп’яніння/ })
    .click();
  await expect(screen(page).getByText('A record is needed')).toBeVisible();
  await field(page, 'Plate').fill('вс0001хі');
  await field(page, 'VIN').fill('123');
  await field(page, 'Full name').pressSequentially('Перша Особа');
  await expect(field(page, 'Plate')).toHaveValue('BC 0001 XI');
  await expect(screen(page).getByText('Lviv region')).toBeVisible();
  await expect(screen(page).getByRole('alert')).toContainText('17 Latin letters');
  await button(screen(page), /\d+ empty/).click();
  await expect(page.getByRole('dialog')).toContainText('Photo or video device · Removal from driving');
  await page.keyboard.press('Escape');
  expect(await copy(page)).toMatch(/^ЧЕРНЕТКА[^]*водій Перша Особа керував[^]*Санкція: 17\s000\s₴/);

  await page.reload();
  await expect(field(page, 'Full name')).toHaveValue('Перша Особа');
  await button(screen(page), 'Duplicate').click();
  await expect(page.getByText('This is the copy')).toBeVisible();
  await field(page, 'Full name').fill('Друга Особа');
  await copy(page);

  await page.goto('/tools/drafts');
  await screen(page).getByRole('searchbox').fill('вс0001хі');
  await expect(button(screen(page), /Особа/)).toHaveCount(2);
  await button(screen(page), /Друга/).click();
  await button(screen(page), 'Delete').click();
  await expect(button(screen(page), /Особа/)).toHaveText([/Перша/]);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(button(screen(page), /Особа/)).toHaveCount(2);
  expect(sent.filter((request) => /Особа|0001 XI/.test(request))).toEqual([]);
});

test('a draft offers an offence’s fabulas, and notices figures that fit another part', async ({ page }) => {
  await openApp(page, '/tools/draft?offenceId=speeding-over-20');
  await grantPremium(page);
  await button(screen(page), /у населеному пункті/).click();
  await field(page, 'Виміряна швидкість, км/год').fill('105');
  await expect(screen(page).getByText(/another provision: ч\. 4 ст\. 122/)).toBeVisible();

  await expect(screen(page).getByText('A ruling, with no record')).toBeVisible();
  await field(page, 'Date').fill('5.1.27');
  await field(page, 'Date of birth').fill('06012009');
  await expect(screen(page).getByText('A record is needed')).toBeVisible();
  await expect(field(page, 'The person’s explanation')).toBeVisible();
});

test('offline, a fine becomes a copied draft in two taps', async ({ page }) => {
  await openApp(page, '/fines');
  await grantPremium(page);
  await goOffline(page);
  await screen(page).getByRole('searchbox').fill('ремінь');
  await button(screen(page), /Не пристебнутий ремінь/).click();

  await button(screen(page), /Draft$/).click();
  await field(page, 'Place').fill('вул. Тестова, 1');
  const text = await copy(page);
  expect(text).toContain('за адресою: вул. Тестова, 1 водій');
  expect(text).toContain('Кваліфікація: ч. 5 ст. 121 КУпАП\nПорушено: п. 2.3 ПДР\nСанкція: 510\u00a0₴');
});

test('a failed save is shown, and trying again loses nothing', async ({ page }) => {
  await openApp(page, '/tools/draft?fabulaId=red-light');
  await grantPremium(page);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await field(page, 'Place').fill('Київ');
  await expect(screen(page).getByRole('alert')).toContainText('not saved');
  await button(screen(page), 'Try again').click();
  await expect(page).toHaveURL(/\?id=/);
  await page.reload();
  await expect(field(page, 'Place')).toHaveValue('Київ');
});
