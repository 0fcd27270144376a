import { plainTextOf } from './plainText.ts';

test('shared text names its source and date, numbers the parts and marks dead words', () => {
  const blocks = [
    { kind: 'text', text: 'Перша.', part: '1', derived: true },
    { kind: 'text', text: 'Друга.', part: '2', derived: true, void: true },
    { kind: 'history', text: 'Змінено колись.' },
  ];
  const provision = { kind: 'article', number: '7-1', title: 'Мітли', inForce: true, blocks };
  const act = { title: 'Кодекс польотів', asOf: '2026-02-22', sourceUrl: 'https://example.org/act' };
  expect(plainTextOf(provision, act)).toBe(
    'Кодекс польотів\nСтаття 7¹. Мітли\n\n[ч. 1] Перша.\n[ч. 2] [Не діє] Друга.\n\nТекст станом на 22.02.2026. Джерело: https://example.org/act',
  );
});
