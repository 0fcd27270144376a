import fc from 'fast-check';
import { addWorkingDays, routeOf, stepsFor } from './index.ts';

const conditions = [{ id: 'unhurt' }, { id: 'insured' }, { id: 'agreed' }];
const steps = [
  { id: 'stop', route: 'start' },
  { id: 'aid', route: 'start', unless: 'unhurt' },
  { id: 'form', route: 'report' },
  { id: 'call', route: 'police' },
  { id: 'insurer', route: 'end' },
];

test.each([
  [{}, ['stop', 'aid']],
  [{ unhurt: true, insured: true }, ['stop']],
  [{ unhurt: true, insured: true, agreed: true }, ['stop', 'form', 'insurer']],
  [{ unhurt: true, agreed: false }, ['stop', 'call', 'insurer']],
  [{ unhurt: false }, ['stop', 'aid', 'call', 'insurer']],
])('the answers %j lead to %j', (answers, ids) => {
  expect(stepsFor(steps, routeOf(conditions, answers), answers).map(({ id }) => id)).toEqual(ids);
});

test('a report is allowed only when every condition is met', () => {
  const anyAnswers = fc.dictionary(fc.constantFrom('unhurt', 'insured', 'agreed', 'withdrawn'), fc.boolean());
  fc.assert(
    fc.property(anyAnswers, (answers) => {
      const allMet = Boolean(answers.unhurt && answers.insured && answers.agreed);
      expect(routeOf(conditions, answers) === 'report').toBe(allMet);
    }),
    { seed: 31 },
  );
  expect(routeOf([], {})).toBe('undecided');
});

test.each([
  ['2027-01-04', '2027-01-07'],
  ['2027-01-06', '2027-01-11'],
  ['2027-01-08', '2027-01-13'],
  ['2027-01-09', '2027-01-13'],
  ['2027-01-10', '2027-01-13'],
])('three working days from %s end on %s', (date, last) => expect(addWorkingDays(date, 3)).toBe(last));
