import { definePreference } from './personal';

export const themeSetting = definePreference<'system' | 'light' | 'dark'>('theme', 'system');
export const languageSetting = definePreference<'system' | 'uk' | 'en'>('language', 'system');

/** The reader's own text size, on top of the system's. */
export const readerScaleSetting = definePreference('readerScale', 1);

export const noticeAccepted = definePreference('noticeAccepted', false);
