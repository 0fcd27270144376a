import fc from 'fast-check';
import { markChanges } from './markChanges.ts';

test('marks only the words that differ', () => {
  expect(
    markChanges(['Перша.', 'Штраф у десять мінімумів.'], ['Перша.', 'Штраф у сорок мінімумів.']),
  ).toEqual([
    [{ change: 'same', text: 'Перша.' }],
    [
      { change: 'same', text: 'Штраф у' },
      { change: 'removed', text: ' десять' },
      { change: 'added', text: ' сорок' },
      { change: 'same', text: ' мінімумів.' },
    ],
  ]);
});

test('another dash, apostrophe or quotation mark is no change', () => {
  const [passage] = markChanges(['Об\'єкт "А" - тут'], ['Об’єкт «А» — тут']);
  expect(passage).toEqual([{ change: 'same', text: 'Об’єкт «А» — тут' }]);
});

test('a rewritten paragraph is shown whole', () => {
  expect(markChanges(['Коні ходять у полі.'], ['Човни пливуть у море.'])).toEqual([
    [{ change: 'removed', text: 'Коні ходять у полі.' }],
    [{ change: 'added', text: 'Човни пливуть у море.' }],
  ]);
});

test('both wordings can be read back from the marks', () => {
  const word = fc.constantFrom('водій', 'штраф,', 'десять', '(сто)', 'не', 'може.');
  const text = fc.array(fc.array(word, { minLength: 1 }).map((words) => words.join(' ')));
  fc.assert(
    fc.property(text, text, (before, after) => {
      const without = (hidden: string) =>
        markChanges(before, after)
          .map((passage) => passage.map(({ text, change }) => (change === hidden ? '' : text)).join(''))
          .filter(Boolean)
          .join('\n');
      expect([without('added'), without('removed')]).toEqual([before.join('\n'), after.join('\n')]);
    }),
    { seed: 5, numRuns: 300 },
  );
});
