import { deadlinesOf, readRuling, rulingKindsOf, sumsOf } from './index.ts';

const days = (ruling) => Object.fromEntries(deadlinesOf(ruling).map(({ kind, lastDay }) => [kind, lastDay]));

test('a ruling at a stop has no half price', () => {
  expect(days({ kind: 'inPerson', date: '2027-02-20' })).toEqual({ pay: '2027-03-07', appeal: '2027-03-02' });
});

test('late service moves the payment but not the appeal', () => {
  expect(days({ kind: 'court', date: '2027-01-04', served: '2027-01-20' })).toEqual({
    pay: '2027-02-04',
    appeal: '2027-01-14',
  });
});

test('a camera ruling takes force when it is served', () => {
  expect(days({ kind: 'camera', date: '2027-12-25' })).toEqual({
    halfPrice: '2028-01-04',
    appeal: '2028-01-04',
    nameDriver: '2028-01-14',
    pay: '2028-01-24',
  });
});

test('a windscreen notice dates only the half price', () => {
  expect(days({ kind: 'windscreen', date: '2027-01-01' })).toEqual({
    halfPrice: '2027-01-11',
    pay: null,
    appeal: null,
  });
});

test('an uncontested ruling takes force after the time to appeal', () => {
  expect(days({ kind: 'uncontested', date: '2027-01-01' })).toEqual({
    appeal: '2027-01-11',
    halfPrice: '2027-01-21',
    pay: '2027-02-10',
  });
});

test('with no date there are periods but no days', () => {
  expect(days({ kind: 'inPerson', date: null })).toEqual({ pay: null, appeal: null });
});

test('halves and doubles the fine, an uncontested one from its minimum', () => {
  const range = { nmMin: 1000, nmMax: 1500 };
  expect(sumsOf('inPerson', range).enforced).toEqual({ nmMin: 2000, nmMax: 3000 });
  expect(sumsOf('uncontested', range).halfPrice).toEqual({ nmMin: 500, nmMax: null });
});

test.each([
  ['kupap:122#1', ['police'], ['inPerson', 'camera', 'windscreen']],
  ['kupap:122#5', ['court'], ['court']],
  ['kupap:44#1', ['police', 'court'], ['inPerson', 'court']],
  ['kupap:210-1#3', ['other'], ['inPerson', 'uncontested']],
  ['kupap:132-2#1', ['other'], ['haulage']],
  ['kk:185#1', ['court'], []],
])('%s can end in the rulings that its procedure allows', (part, decidedBy, kinds) => {
  expect(rulingKindsOf(part, decidedBy)).toEqual(kinds);
});

test.each([
  ['4,1,27', '', '2027-01-04', {}],
  ['04012027', '05.01.2027', '2027-01-04', {}],
  ['04.01.20', '', null, {}],
  ['31.02.2026', '', null, { date: 'badDate' }],
  ['06.01.2027', '', null, { date: 'futureDate' }],
  ['04.01.2027', '03.01.2027', null, { served: 'servedTooEarly' }],
  ['04.01.2027', '05.', null, {}],
])('typed %j and %j count from %s', (date, served, from, problems) => {
  const read = readRuling({ kind: 'inPerson', date, served }, '2027-01-05');
  expect([read.ruling.date, read.problems]).toEqual([from, problems]);
});

test('a windscreen notice is for parking, not for speeding under the same part', () => {
  expect(rulingKindsOf('kupap:122#1', ['police'], false)).toEqual(['inPerson', 'camera']);
  expect(rulingKindsOf('kupap:122#1', ['police'], true)).toEqual(['inPerson', 'camera', 'windscreen']);
});
