import { join } from 'node:path';
import { expect, openApp, screen, test } from './support/index.ts';
import { layoutFaults } from './support/layout/faults.ts';
import { enlargeText, scrollTo, seriousViolations, settle } from './support/layout/page.ts';
import { readingTour } from './support/layout/readingTour.ts';
import { registeredPaths, tour } from './support/layout/tour.ts';
import { workingTour } from './support/layout/workingTour.ts';

const SMALL_PHONE = { width: 320, height: 568 };
const SIZES = {
  landscape: { width: 1024, height: 768 },
  portrait: { width: 768, height: 1024 },
  phone: { width: 390, height: 844 },
};

test.use({ locale: 'uk-UA', serviceWorkers: 'block' });

// The exam draws its questions at random, and every run must check the same screens.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    let state = 1;
    Math.random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  }),
);

/** With `SCREENSHOTS=folder`, keeps a picture of all that was checked. */
async function picture(page, size, name) {
  const folder = process.env.SCREENSHOTS;
  if (folder) await page.screenshot({ path: join(folder, size, `${name.replace(/\W+/g, '-')}.png`) });
}

for (const [group, stops] of Object.entries({ working: workingTour, reading: readingTour })) {
  test(`${group} screens fit a phone and a tablet, and pass axe in both themes`, async ({ page }) => {
    test.slow();
    const findings = await tour(page, stops, async (name) => {
      const found = [];
      for (const [size, viewport] of Object.entries(SIZES)) {
        await page.setViewportSize(viewport);
        await settle(page);
        found.push(...(await layoutFaults(page)).map((fault) => `${size}: ${fault}`));
        await picture(page, size, name);
      }
      found.push(...(await seriousViolations(page)));
      await page.emulateMedia({ colorScheme: 'dark' });
      await expect(page.locator('#root > div > div').first()).toHaveCSS(
        'background-color',
        'rgb(23, 20, 18)',
      );
      // The themes differ in colour alone.
      found.push(...(await seriousViolations(page, 'color-contrast')).map((fault) => `dark: ${fault}`));
      await picture(page, 'dark', name);
      await page.emulateMedia({ colorScheme: 'light' });
      return found;
    });
    expect(findings).toEqual([]);
  });

  test(`${group} screens fit 320 pt with text at 310%`, async ({ page }) => {
    test.slow();
    await page.setViewportSize(SMALL_PHONE);
    await enlargeText(page, 3.1);
    const findings = await tour(page, stops, async (name) => {
      const found = await layoutFaults(page);
      await picture(page, 'large', name);
      // A list holds only the rows near its window.
      for (const share of [0.3, 1, 0]) {
        if (!(await scrollTo(page, share))) continue;
        await settle(page);
        found.push(...(await layoutFaults(page)));
      }
      if (process.env.SCREENSHOTS) {
        await page.setViewportSize({ ...SMALL_PHONE, height: 2400 });
        await settle(page);
        await picture(page, 'large-long', name);
        await page.setViewportSize(SMALL_PHONE);
      }
      return found;
    });
    expect(findings).toEqual([]);
  });
}

test('the tours visit every registered screen', () => {
  const visited = new Set([...readingTour, ...workingTour].map(({ path }) => path));
  expect([...visited].sort()).toEqual(registeredPaths().sort());
});

test('the checks find faults that are planted in a sound screen', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await enlargeText(page, 3.1);
  await openApp(page, '/memos');
  const title = screen(page).getByText('Мене зупинила поліція');
  await expect(title).toHaveCSS('font-size', '35.7px');
  expect(await layoutFaults(page)).toEqual([]);

  async function planted(target, css, check = layoutFaults) {
    await target.evaluate((element, style) => element.setAttribute('style', style), css);
    const faults = await check(page);
    await target.evaluate((element) => element.removeAttribute('style'));
    return faults.join('\n');
  }
  expect(await planted(title, 'height: 40px; overflow: hidden')).toContain('clipped: «поліція»');
  expect(await planted(title, 'white-space: nowrap')).toMatch(/clipped: «поліція»[^]*sideways scroll/);
  expect(await planted(title, 'margin-bottom: -60px')).toContain('overlap:');
  expect(await planted(title, 'width: 100px')).toContain('broken: «поліція»');
  expect(await planted(screen(page).getByTestId('ad-banner'), 'height: 300px')).toContain('no room');
  expect(await planted(title, 'color: #ddd', seriousViolations)).toContain('color-contrast');
});
