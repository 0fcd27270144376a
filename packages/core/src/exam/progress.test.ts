import { expect, test } from '@jest/globals';
import { nextRound, withAnswer, type Progress } from './progress.ts';
import { doubtAbout, searchWordsOf } from './question.ts';
import { knownKeys, weakestTopics } from './statistics.ts';
import { inventQuestion } from './testing/invented.ts';

/** `+` is a right answer and `-` a wrong one. */
const after = (marks: string, question = inventQuestion(1), now = 0) =>
  [...marks].reduce<Progress | null>(
    (before, mark) => withAnswer(before, { question, chosen: mark === '+' ? 1 : 0 }, now),
    null,
  ) as Progress;

test.each([
  ['+', false],
  ['-', true],
  ['-+', true],
  ['-++', false],
  ['-+-+', true],
  ['++-+', true],
  ['-+++', false],
])('after %s the question is a mistake: %s', (marks, isMistake) => {
  expect(after(marks).mistake !== null).toBe(isMistake);
});

test('a round asks the unseen first, then the wrong, then the longest unseen', () => {
  const seen = [
    after('+', inventQuestion(1), 9),
    after('++', inventQuestion(2), 3),
    after('-', inventQuestion(3), 20),
    after('-', inventQuestion('other')),
  ];
  const keys = [1, 2, 3, 4, 5].map((id) => `boats/${id}`);
  expect(nextRound(keys, seen)).toEqual([4, 5, 3, 2, 1].map((id) => `boats/${id}`));
  expect(
    nextRound(
      Array.from({ length: 50 }, (_, at) => String(at)),
      [],
    ),
  ).toHaveLength(20);
  expect(knownKeys(seen)).toEqual(['boats/1', 'boats/2']);
});

test('the weakest topics leave out the faultless and the barely tried', () => {
  const topics = { Весла: '-++', Якорі: '--+', Вітрила: '+++', Щогли: '-' };
  const progress = Object.entries(topics).map(([topic, marks]) => after(marks, inventQuestion(topic, topic)));
  expect(weakestTopics(progress, 3).map(({ topic, right }) => [topic, right])).toEqual([
    ['Якорі', 1],
    ['Весла', 2],
  ]);
});

test('a kept question is doubted once the pack has lost it, edited it or amended its law', () => {
  const kept = inventQuestion(1);
  const today = [
    undefined,
    { ...kept, correctIndex: 0 },
    { ...kept, lawChanged: true },
    { ...kept, topic: 'Інша' },
  ];
  expect(today.map((current) => doubtAbout(kept, current))).toEqual([
    'removed',
    'edited',
    'lawChanged',
    null,
  ]);
});

test('a search for a question has no quoted phrase, and ends on a whole word', () => {
  const question = { ...inventQuestion(1), text: 'Що каже закон "Про човни"?' };
  expect(searchWordsOf(question, 100)).toBe('Що каже закон Про човни Два');
  expect(searchWordsOf(question, 20)).toBe('Що каже закон Про');
});
