import { createRequire } from 'node:module';
import type { Locator, Page } from '@playwright/test';
import type Axe from 'axe-core';
import { screen } from '../app.ts';

/** The app reads the browser's font size at launch, so this goes before the first `goto`. */
export async function enlargeText(page: Page, scale: number): Promise<void> {
  await page.addInitScript((size) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`html { font-size: ${size}px }`);
    document.adoptedStyleSheets = [sheet];
  }, 16 * scale);
}

/** Follows a link of the app's own without loading the page again. */
export const navigate = (page: Page, url: string): Promise<void> =>
  page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);

/** The open sheet, or else the screen on top. */
export const foreground = (page: Page): Locator => screen(page).or(page.getByRole('dialog')).last();

/** Waits until the page has not changed for a few frames: lists place their rows in several passes. */
export const settle = (page: Page): Promise<void> =>
  page.evaluate(async () => {
    let still = 0;
    const watcher = new MutationObserver(() => (still = 0));
    watcher.observe(document.body, { subtree: true, childList: true, attributeFilter: ['style', 'class'] });
    while (still++ < 4) await new Promise(requestAnimationFrame);
    watcher.disconnect();
  });

/** Scrolls whatever is in sight to that share of its length, and tells whether anything moved. */
export const scrollTo = (page: Page, share: number): Promise<boolean> =>
  page.evaluate((to) => {
    let moved = false;
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY !== 'auto' || !element.checkVisibility()) continue;
      const before = element.scrollTop;
      element.scrollTop = to * (element.scrollHeight - element.clientHeight);
      moved ||= element.scrollTop !== before;
    }
    return moved;
  }, share);

/** axe's serious and critical findings. It is put into the page once: that takes longer than a run. */
export async function seriousViolations(page: Page, onlyRule?: string): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.addScriptTag({ path: createRequire(import.meta.url).resolve('axe-core/axe.min.js') });
  return page.evaluate(async (rule) => {
    const { axe } = window as unknown as { axe: typeof Axe };
    const { violations } = await axe.run({ resultTypes: ['violations'], ...(rule && { runOnly: [rule] }) });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '')}`);
  }, onlyRule);
}
