import type { Page } from '@playwright/test';
import { guardOption, guardPage, mockSources } from '../apps/server/src/resources/feeds/testing/sources.ts';
import {
  expect,
  goOffline,
  grantPremium,
  openApp,
  screen,
  STAFF,
  startServer,
  test,
  violations,
} from './support/index.ts';

async function openTool(page: Page, url: string) {
  await openApp(page, url);
  await expect(page.getByRole('button', { name: 'Refresh' })).toBeHidden();
  await grantPremium(page);
  await expect(
    screen(page)
      .getByText(/^As of/)
      .first(),
  ).toBeVisible();
}

const crossing = (page: Page, name: string) => page.getByTestId('crossing').filter({ hasText: name });

/** The list reuses its rows, so the page's order is not the order on screen. */
const rowsInSight = (page: Page) =>
  page.getByTestId('camera').evaluateAll((rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .slice(0, 5)
      .map((row) => row.innerText.split('\n')),
  );
const placesInSight = async (page: Page) => (await rowsInSight(page)).map(([, place]) => place);

test('acceptance 12: with location denied, the cameras are sorted by road', async ({
  page,
  context,
  request,
}) => {
  await context.grantPermissions([]);
  await openTool(page, '/tools/cameras');
  await screen(page).getByRole('radio', { name: 'Nearest first' }).click();
  await expect(
    screen(page).getByText('Location is not allowed, so the list is sorted by road.'),
  ).toBeVisible();
  await expect(screen(page).getByRole('radio', { name: 'By road' })).toBeChecked();

  const roads = (await (await request.get('/cameras')).json()).map(({ road }) => road);
  roads.sort(new Intl.Collator('uk', { numeric: true }).compare);
  await expect.poll(() => placesInSight(page)).toEqual(roads.slice(0, 5));
  await expect(screen(page).getByText('As of 08.2023.')).toBeVisible();
  expect(await violations(page)).toEqual([]);

  await screen(page).getByRole('searchbox').fill('m6');
  await expect.poll(() => placesInSight(page)).toEqual(Array(5).fill(expect.stringMatching(/^М-06/)));
  const marks = (await placesInSight(page)).map((place) => Number(/km\s(\d+)/.exec(place)[1]));
  expect(marks).toEqual([...marks].sort((a, b) => a - b));
});

test('nearest first shows distances, and neither it nor the map link gives the position away', async ({
  page,
  context,
  request,
}) => {
  const camera = (await (await request.get('/cameras')).json()).at(-1);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: camera.lat + 0.0018, longitude: camera.lon });
  await page.addInitScript(() => (window.open = (url) => (window.opened = url)));
  await openTool(page, '/tools/cameras');
  const requests = [];
  await page.waitForLoadState('networkidle');
  context.on('request', (sent) => requests.push(`${sent.url()} ${sent.postData()}`));

  await screen(page).getByRole('radio', { name: 'Nearest first' }).click();
  await expect
    .poll(async () => (await rowsInSight(page))[0])
    .toEqual(expect.arrayContaining([camera.road, '200\u00a0m']));
  await screen(page)
    .getByRole('button', { name: `Open in maps: ${camera.road}` })
    .first()
    .click();
  await expect.poll(() => page.evaluate(() => window.opened)).toContain(`${camera.lat}%2C${camera.lon}`);
  await screen(page).getByRole('button', { name: 'Refresh' }).click();
  await expect.poll(() => requests.join()).toContain('/cameras');
  expect(requests.join()).not.toContain(camera.lon.toFixed(2).slice(0, 4));
});

test('border queues keep their own times and favourites, and open offline with a warning', async ({
  page,
}) => {
  await openTool(page, '/tools/border');
  await expect(crossing(page, 'Ягодин')).toContainText(/As of 21\.08\.2026.*not let through/);
  await expect(crossing(page, 'Шегині')).toContainText(/estimated≈\s\d+/);
  await expect(crossing(page, 'Порубне')).toContainText(/As of 10\.2025.*unknown/);
  await crossing(page, 'Порубне')
    .getByRole('button', { name: /єЧерга/ })
    .click();
  await expect(crossing(page, 'Порубне')).toContainText(/Booked: \d+/);
  await screen(page).getByRole('button', { name: 'Add to favourites: Рені' }).click();
  expect(await violations(page)).toEqual([]);

  await page.waitForFunction(() => Object.values(localStorage).join().includes('yahodyn'));
  await goOffline(page);
  await page.reload();
  await expect(screen(page).getByText('This data is over 6 hours old')).toBeVisible();
  await expect(screen(page).getByText('Could not refresh: showing saved data.')).toBeVisible();
  await expect(page.getByTestId('crossing').first()).toContainText('Рені');
  await screen(page).getByRole('radio', { name: 'Hungary' }).click();
  await expect(page.getByTestId('crossing')).toHaveText([/Лужанка/, /Чоп/]);
  await expect(screen(page).getByRole('link', { name: /State Border Guard/ })).toContainText('CC BY 4.0');
});

test('staff see a failed reading, and correct, revert and import rows', async ({ page, browser }) => {
  const sources = await mockSources();
  const at = new Date(Date.now() - 60_000).toLocaleString('sv', { timeZone: 'Europe/Kyiv' });
  sources.replies.border = guardPage(guardOption({ at, cars: '30', rate: '20' }));
  const server = await startServer({ env: { BORDER_URL: sources.env.BORDER_URL } });
  const desk = await browser.newPage({ viewport: { width: 1280, height: 800 } });
  async function expectInApp(text: RegExp) {
    await screen(page).getByRole('button', { name: 'Refresh' }).click();
    await expect(crossing(page, 'Ягодин')).toContainText(text);
  }

  try {
    await openTool(page, `${server.url}/tools/border`);
    await expectInApp(/1\sh 30\smin/);
    await expect(screen(page).getByText('This data is over 6 hours old')).toBeHidden();

    await desk.goto(`${server.url}/admin`);
    await desk.getByLabel('Логін').fill(STAFF.login);
    await desk.getByLabel(/^Пароль/).fill(STAFF.password);
    await desk.getByRole('button', { name: 'Увійти' }).click();
    await desk.getByRole('menuitem', { name: 'Черги на кордоні' }).click();
    sources.replies.border = '<html>Just a moment…</html>';
    await desk.getByRole('button', { name: 'Прочитати зараз' }).click();
    await expect(desk.getByText(/Збій.*немає жодного/)).toBeVisible();

    await desk.getByRole('cell', { name: /Ягодин/ }).click();
    await desk.getByRole('spinbutton', { name: 'Легкових за годину' }).fill('');
    await desk.getByRole('button', { name: 'Зберегти' }).click();
    await expect(desk.getByRole('row', { name: /Ягодин/ })).toContainText('Виправлено');
    await expectInApp(/corrected by our staff.*estimatedunknown/);

    await desk.getByRole('cell', { name: /Ягодин/ }).click();
    await expect(desk.getByText('У джерелі: 20')).toBeVisible();
    await desk.getByRole('button', { name: 'Скасувати виправлення' }).click();
    await desk.getByRole('dialog').getByRole('button').last().click();
    await expect(desk.getByRole('row', { name: /Ягодин/ })).toContainText('З джерела');

    await desk.getByRole('button', { name: 'Імпорт' }).click();
    const upload = (lorries: string) =>
      desk.getByLabel('Файл').setInputFiles({
        name: 'черги.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(`Пункт пропуску;Вантажівки;Станом на\nЯгодин;${lorries};${at}`),
      });
    await upload('багато');
    await expect(desk.getByRole('dialog')).toContainText('Рядок 2. «Вантажівки»');
    await upload('1 234');
    await expect(desk.getByRole('dialog')).toContainText('Виправлено: 1');
    await expectInApp(/Lorries1234/);
  } finally {
    await Promise.all([desk.close(), server.stop(), sources.close()]);
  }
});
