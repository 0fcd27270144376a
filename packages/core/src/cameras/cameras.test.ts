import fc from 'fast-check';
import { byDistance, byRoad, cameraFilter, metresBetween, tidyKm, tidyRoad } from './index.ts';

const camera = (road, km = null) => ({ road, km, region: 'м. Кам’янка', direction: 'центр' });

test.each([
  ['M-06 ', 'М-06'],
  ['м 6 Схід', 'М-06 Схід'],
  ['T-16-28', 'Т-16-28'],
  ['вул. Тиха, 5', 'вул. Тиха, 5'],
  ['км 12', 'км 12'],
])('the road %j is %j', (written, tidy) => expect(tidyRoad(written)).toBe(tidy));

test.each([
  ['465 + 483', '465+483'],
  ['3+15', '3+015'],
  ['км 12', '12'],
  ['', null],
  ['12,5', null],
])('the mark %j is %j', (written, tidy) => expect(tidyKm(written)).toBe(tidy));

test('sorts by the Ukrainian alphabet, and along a road by number', () => {
  const sorted = [
    camera('вул. Зелена'),
    camera('вул. Ірпінська'),
    camera('вул. Київська'),
    camera('М-06', '97+297'),
    camera('М-06', '174+600'),
  ];
  expect(byRoad([...sorted].reverse())).toEqual(sorted);
});

test.each([
  ['m6', true],
  ['М-06 камянка', true],
  ['97+297', true],
  ['', true],
  ['м5', false],
])('the filter %j matches: %s', (query, matches) =>
  expect(cameraFilter(query)(camera('М-06 Схід', '97+297'))).toBe(matches),
);

test('a degree is 111.2 km along a meridian, and half that along the 60th parallel', () => {
  expect(metresBetween({ lat: 50, lon: 30 }, { lat: 51, lon: 30 }) / 1000).toBeCloseTo(111.2, 1);
  expect(metresBetween({ lat: 60, lon: 30 }, { lat: 60, lon: 31 }) / 1000).toBeCloseTo(55.6, 1);
});

test('nearest first loses no camera and never steps back, from anywhere on Earth', () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const position = fc.record({ lat: degrees(90), lon: degrees(180) });
  fc.assert(
    fc.property(fc.array(position), position, (cameras, from) => {
      const metres = byDistance(cameras, from).map((each) => each.metres);
      expect(metres).toHaveLength(cameras.length);
      metres.forEach((each, at) => expect(each).toBeGreaterThanOrEqual(metres[at - 1] ?? 0));
    }),
    { seed: 1 },
  );
});
