import { fold } from '@traffic-law/core/text';

/** Editions differ in dashes, quotation marks, apostrophes and look-alike letters, and none of that is an amendment. */
export const plainSpelling = (text: string): string =>
  fold(text)
    .replace(/[‐‑–—−]/g, '-')
    .replace(/[«»“”„]/g, '"');

export const paragraphKey = (text: string): string => plainSpelling(text).replace(/\s+/g, '');
