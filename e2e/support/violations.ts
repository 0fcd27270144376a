import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Each WCAG A or AA rule that the page breaks, with the first element that does. */
export async function violations(page: Page): Promise<[rule: string, html?: string][]> {
  const found = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  return found.violations.map(({ id, nodes }) => [id, nodes[0]?.html]);
}
