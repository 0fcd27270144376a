import fc from 'fast-check';
import { carsWaitMinutes, groupCrossings, identifyCrossing, vehiclesWaiting } from './index.ts';

const queue = (fields) => ({
  closed: false,
  carsBarred: false,
  cars: 30,
  carsPerHour: 20,
  lorries: 100,
  ...fields,
});

test.each([
  [{}, 90, 130],
  [{ cars: 1, carsPerHour: 70 }, 1, 101],
  [{ cars: 0, carsPerHour: null }, 0, 100],
  [{ carsPerHour: 0 }, null, 130],
  [{ carsPerHour: null }, null, 130],
  [{ cars: null }, null, null],
  [{ cars: null, carsBarred: true }, null, 100],
  [{ lorries: null }, 90, null],
  [{ closed: true, cars: 0 }, null, 100],
])('%j waits %s minutes, with %s vehicles', (fields, minutes, vehicles) => {
  expect([carsWaitMinutes(queue(fields)), vehiclesWaiting(queue(fields))]).toEqual([minutes, vehicles]);
});

test('lorries never change the cars’ wait, and a queue never waits 0', () => {
  const count = fc.integer({ min: 1, max: 100_000 });
  fc.assert(
    fc.property(count, count, count, (cars, carsPerHour, lorries) => {
      const minutes = carsWaitMinutes(queue({ cars, carsPerHour, lorries }));
      expect(minutes).toBe(carsWaitMinutes(queue({ cars, carsPerHour, lorries: null })));
      expect(minutes).toBeGreaterThan(0);
    }),
    { seed: 1 },
  );
});

test.each([
  ['Ягодин - Дорогуськ', undefined, 'yahodyn'],
  ['Рава-Руська автомобільний', 'PL', 'rava-ruska'],
  ['Нижанковичі-Мальховичі', 'PL', 'nyzhankovychi'],
  ['УСТИЛУГ – Зосін', 'PL', 'ustyluh'],
  ['Маяки-Удобне – Паланка', 'MD', 'maiaky-udobne'],
  ['Ренівка - Інше', 'MD', 'renivka'],
  ['Рені - Інше', 'RO', 'reni-ro'],
  ['Невідоме', undefined, undefined],
  ['…', 'PL', undefined],
])('%s in %s is %s', (name, country, id) => expect(identifyCrossing(name, country)?.id).toBe(id));

test('groups favourites first, then by country and name', () => {
  const points = ['Рені', 'Ягодин', 'Шегині', 'Грушів'].map((name) => identifyCrossing(name));
  expect(
    groupCrossings(points, ['shehyni', 'gone']).map(({ key, points }) => [
      key,
      ...points.map(({ id }) => id),
    ]),
  ).toEqual([
    ['favourites', 'shehyni'],
    ['PL', 'hrushiv', 'yahodyn'],
    ['MD', 'reni'],
  ]);
});
