import type { Locator, Page } from '@playwright/test';
import { screen } from './app.ts';

type Name = string | RegExp;

export const button = (within: Page | Locator, name: Name): Locator => within.getByRole('button', { name });

export const field = (within: Page | Locator, name: Name): Locator => within.getByRole('textbox', { name });

/** The first button of that name anywhere, sheets and dialogs included. */
export const press = (page: Page, name: Name): Promise<void> => button(page, name).first().click();

/** The only button of that name on the screen on top. */
export const pressOnScreen = (page: Page, name: Name): Promise<void> => button(screen(page), name).click();
