import fc from 'fast-check';
import { readClock } from './clock.ts';

const DAY_MS = 86_400_000;
const START = Date.parse('2027-03-01T12:00:00Z');

/** The trusted time, in days from the start, after the device's clock has shown each of these days. */
const after = (...days) =>
  (days.reduce((last, day) => readClock(last, START + day * DAY_MS), null).trusted - START) / DAY_MS;

test('follows an honest clock', () => {
  expect(after(0, 1, 40)).toBe(40);
});

test('keeps counting after the clock is set back, however often', () => {
  expect(after(0, 5, -300, -298)).toBe(7);
  expect(after(0, 2, 0, 2, 0, 2)).toBe(6);
});

test('a clock that was reset and then put right costs nothing', () => {
  expect(after(0, -20_000, 1)).toBe(1);
});

test('counts from the server’s time on a device whose clock is ahead', () => {
  const checked = { device: START + 400 * DAY_MS, trusted: START };
  expect(readClock(checked, START + 401 * DAY_MS).trusted).toBe(START + DAY_MS);
});

test('never runs back, and is never behind a time that the clock has shown', () => {
  const readings = fc.array(fc.integer({ min: -500, max: 500 }), { minLength: 2 });
  const holds = (days) => after(...days) >= Math.max(after(...days.slice(0, -1)), ...days);
  fc.assert(fc.property(readings, holds), { seed: 1 });
});
