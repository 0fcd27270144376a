import { twoDigits } from '../numbers/index.ts';

/** A calendar date, `2027-03-29`, with no time and no zone. */
export type IsoDate = string;

const DAY_MS = 86_400_000;

// Whole UTC days are all equally long, so clock changes cannot shift the arithmetic.
const dayNumber = (date: IsoDate) => Date.parse(`${date}T00:00:00Z`) / DAY_MS;

export const addDays = (date: IsoDate, days: number): IsoDate =>
  new Date((dayNumber(date) + days) * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: IsoDate, to: IsoDate): number => dayNumber(to) - dayNumber(from);

/** The date on the device's own calendar at that moment. */
export function localDate(moment: number): IsoDate {
  const date = new Date(moment);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

export function localTime(moment: number): string {
  const date = new Date(moment);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

/** As Ukrainian documents write it: 29.03.2027. */
export const formatDate = (date: IsoDate): string => date.split('-').reverse().join('.');

export const formatMoment = (moment: number): string =>
  `${formatDate(localDate(moment))} ${localTime(moment)}`;

/** Reads a date as people type it, day first (`5.1.27`, `05/01/2027`, `05012027`) or as ISO. Null if there is no such day. */
export function parseDate(typed: string): IsoDate | null {
  const text = typed.trim();
  const iso = /^(\d{4})-(\d\d)-(\d\d)$/.exec(text)?.slice(1).reverse();
  const dayFirst =
    /^(\d\d?)[\s.,/-]+(\d\d?)[\s.,/-]+(\d{4}|\d\d)$/.exec(text) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(text);
  const [day, month, year] = iso ?? dayFirst?.slice(1) ?? [];
  if (!day || !month || !year) return null;
  const date = `${year.padStart(4, '20')}-${twoDigits(Number(month))}-${twoDigits(Number(day))}`;
  return !Number.isNaN(dayNumber(date)) && addDays(date, 0) === date ? date : null;
}
