import { expect, grantPremium, openApp, screen, test } from './support/index.ts';
import { navigate, settle } from './support/layout/page.ts';

const heading = (page) => screen(page).getByRole('heading', { level: 1 });
const control = (page, role, name) => page.getByRole(role, { name }).first();

async function key(target, name) {
  await target.focus();
  await target.page().keyboard.press(name);
}

/** Presses Tab once round the page, and tells what it missed, should not have reached, or reached with no sign. */
async function tabFaults(page, within = '[role=main], [role=tablist]') {
  await settle(page);
  const count = await page.evaluate((selector) => {
    const shown = (element) => element.checkVisibility({ visibilityProperty: true });
    const controls = [...document.querySelectorAll(selector)]
      .flatMap((part) => [...part.querySelectorAll('button, input, textarea, [role]')])
      .filter((each) =>
        each.matches('button, input, textarea, [role=link], [role=radio], [role=checkbox], [role=tab]'),
      )
      .filter((each) => shown(each) && !each.closest('[aria-hidden=true], [aria-disabled=true]'));
    window.walk = { missed: new Set(controls), faults: new Set() };
    document.onkeyup = () => {
      const at = document.activeElement;
      if (at === document.body) return;
      const name = at.ariaLabel ?? at.textContent.slice(0, 40);
      const { outlineStyle, outlineWidth } = getComputedStyle(at);
      // A field shows its focus by its line, in the accent colour.
      const marked = at.matches('input, textarea')
        ? getComputedStyle(at.parentElement).borderBottomColor === 'rgb(138, 31, 43)'
        : outlineStyle !== 'none' && outlineWidth !== '0px';
      window.walk.missed.delete(at);
      if (!at.closest(selector) || at.closest('[aria-hidden=true]'))
        window.walk.faults.add(`hidden: ${name}`);
      if (!marked) window.walk.faults.add(`unmarked: ${name}`);
    };
    return controls.length;
  }, within);
  expect(count).toBeGreaterThan(1);
  for (let presses = 0; presses < count + 6; presses++) await page.keyboard.press('Tab');
  return page.evaluate(() => [
    ...window.walk.faults,
    ...[...window.walk.missed].map((each) => `missed: ${each.ariaLabel ?? each.textContent}`),
  ]);
}

test('Tab reaches every control in sight and no other, and focus follows navigation', async ({ page }) => {
  await openApp(page, '/profile');
  expect(await tabFaults(page)).toEqual([]);

  await key(control(page, 'tab', 'Library'), 'Space');
  await expect(heading(page)).toHaveText('Library');
  await expect(heading(page)).toBeFocused();
  await key(control(page, 'button', /^Codes/), 'Enter');
  await expect(heading(page)).toHaveText('Codes');
  await expect(heading(page)).toBeFocused();
  expect(await tabFaults(page)).toEqual([]);
  await key(control(page, 'button', 'Back'), 'Space');
  await expect(control(page, 'button', /^Codes/)).toBeFocused();

  await key(control(page, 'tab', 'Search'), 'Enter');
  await expect(screen(page).getByRole('searchbox')).toBeFocused();
  expect(await tabFaults(page)).toEqual([]);

  await test.step('a list that reuses its rows is walked in the order on screen', async () => {
    await navigate(page, '/fabulas');
    await control(page, 'button', /Перевищення швидкості/).focus();
    async function walk(name, rows) {
      const places = [];
      while (places.length < rows) {
        await page.keyboard.press(name);
        await settle(page);
        places.push(await page.evaluate(() => document.activeElement.closest('[style*="top:"]').offsetTop));
      }
      return places;
    }
    const down = await walk('Tab', 36);
    expect(down).toEqual([...new Set(down)].sort((a, b) => a - b));
    expect(await walk('Shift+Tab', 35)).toEqual(down.slice(0, -1).reverse());
    await walk('Shift+Tab', 1);
    const first = await page.locator(':focus').textContent();
    await page.keyboard.press('Shift+Tab');
    await expect(screen(page).getByRole('searchbox')).toBeFocused();
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus')).toHaveText(first);
  });
});

test('Enter and Space work every kind of control, and a sheet holds the focus until Escape', async ({
  page,
}) => {
  await openApp(page, '/law/pdr:12.9');
  await grantPremium(page);
  const sheet = page.getByRole('dialog');
  const inline = screen(page).getByTestId('paragraph').getByRole('link').first();
  await inline.waitFor();
  expect(await tabFaults(page)).toEqual([]);
  for (const name of ['Enter', 'Space']) {
    await key(inline, name);
    await expect(control(page, 'button', 'Close')).toBeFocused();
    expect(await tabFaults(page, '[role=dialog]')).toEqual([]);
    await page.keyboard.press('Escape');
    await expect(sheet).toBeHidden();
    await expect(inline).toBeFocused();
  }

  await navigate(page, '/tools/checklist');
  const [yes, no] = [control(page, 'radio', 'Yes'), control(page, 'radio', /^No$/)];
  await key(yes, 'Space');
  await expect(yes).toBeChecked();
  await page.keyboard.press('ArrowRight');
  await expect(no).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(no).toBeChecked();

  const box = screen(page).getByRole('checkbox').first();
  await key(box, 'Space');
  await expect(box).toBeChecked();
  await page.keyboard.press('Enter');
  await expect(box).not.toBeChecked();

  await key(screen(page).getByRole('link').first(), 'Enter');
  await expect(sheet).toHaveCount(1);
});
