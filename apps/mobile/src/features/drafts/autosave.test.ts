import { expect, test } from '@jest/globals';
import { createAutosave } from './autosave';

test('the first and the last of a burst are written, in order, and so is a later value', async () => {
  const written: string[] = [];
  const autosave = createAutosave<string>(async (value) => {
    await Promise.resolve();
    written.push(value);
  });
  for (const value of ['а', 'аб', 'абв']) autosave.save(value);
  await autosave.settled();
  expect(written).toEqual(['а', 'абв']);

  autosave.save('абвг');
  await autosave.settled();
  expect(written.at(-1)).toBe('абвг');
});
