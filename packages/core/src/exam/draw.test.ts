import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { draw } from './draw.ts';

test('a draw has no repeats and stays within the bank', () => {
  const chances = fc.infiniteStream(fc.double({ min: 0, max: 0.999999, noNaN: true }));
  const holds = fc.property(fc.nat(60), fc.nat(40), chances, (size, count, stream) => {
    const drawn = draw(size, count, () => stream.next().value);
    expect(new Set(drawn).size).toBe(Math.min(size, count));
    expect(drawn.filter((index) => index < 0 || index >= size)).toEqual([]);
  });
  fc.assert(holds, { seed: 2027 });
});

test('every ordered pair of four questions is equally likely', () => {
  const pairs = [0, 1, 2, 3].flatMap((first) =>
    [0, 1, 2].map((second) => {
      const chances = [(first + 0.5) / 4, (second + 0.5) / 3];
      return draw(4, 2, () => chances.shift() ?? 0).join();
    }),
  );
  expect(new Set(pairs).size).toBe(12);
});
