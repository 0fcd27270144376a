import type { Page } from '@playwright/test';
import { foreground } from './page.ts';

/** A screen, or one state of it. */
export interface Stop {
  name: string;
  /** The screen's path in its `feature.ts`. The page's address is checked against it. */
  path: string;
  /** Opened first. Without it, the stop carries on from the one before. */
  url?: string;
  act?(page: Page): Promise<unknown>;
  /** Text that is there only once the screen has its data. */
  shows: string | RegExp;
}

/** A stop at a screen whose path takes no parameters. */
export const plain = (path: string, shows: Stop['shows'], act?: Stop['act']): Stop => ({
  name: path,
  path,
  url: `/${path}`,
  shows,
  act,
});

export const press = (page: Page, name: string | RegExp): Promise<void> =>
  foreground(page).getByRole('button', { name }).first().click();

export const choose = (page: Page, name: string | RegExp): Promise<void> =>
  foreground(page).getByRole('radio', { name }).first().click();

export const fill = (page: Page, name: string, text: string): Promise<void> =>
  foreground(page).getByRole('textbox', { name }).first().fill(text);

export const closeSheet = (page: Page): Promise<void> => press(page, 'Закрити');
