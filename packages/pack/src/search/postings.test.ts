import fc from 'fast-check';
import { decodePostings, encodePostings, rowOf } from './postings.ts';
import { MOST_WINDOWS } from './schema.ts';

const label = fc.record({ label: fc.nat(400), share: fc.constantFrom(0, 1), indirect: fc.boolean() });
const posting = fc.record({
  doc: fc.nat(200_000),
  impact: fc.double({ min: 0, max: 1, noNaN: true }),
  windows: fc.nat(2 ** MOST_WINDOWS - 1),
  labels: fc.array(label, { maxLength: 3 }),
});

test('postings survive encoding', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(posting, { selector: ({ doc }) => doc }),
      fc.boolean(),
      (postings, complete) => {
        postings.sort((a, b) => a.doc - b.doc);
        const list = decodePostings(encodePostings(postings, complete));
        expect(list.complete).toBe(complete);
        expect(rowOf(list, 200_001)).toBe(-1);
        for (const { doc, impact, windows, labels } of postings) {
          const row = rowOf(list, doc);
          expect(list.windows[row]).toBe(windows);
          expect(list.impacts[row]).toBeCloseTo(impact, 1);
          expect(list.labels.slice(list.labelStarts[row], list.labelStarts[row + 1])).toEqual(
            labels.flatMap((one) => [one.label * 2 + Number(one.indirect), one.share * 63]),
          );
        }
      },
    ),
    { seed: 1 },
  );
});
