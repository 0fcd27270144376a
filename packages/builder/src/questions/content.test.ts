import { join } from 'node:path';
import { expect, test } from '@jest/globals';
import { actIdOf } from '@traffic-law/core/ids';
import { fold } from '@traffic-law/core/text';
import { readOwnQuestions } from './ownBank.ts';

const questions = readOwnQuestions(join(process.cwd(), 'content'));
type Question = (typeof questions)[number];

/** What a guesser scores who always picks the option that `rate` rates highest, and tosses a coin on a tie. */
function scoreOfGuessing(rate: (option: string, index: number, question: Question) => number): number {
  const chances = questions.map((question) => {
    const rates = question.options.map((option, index) => rate(option, index, question));
    const best = Math.max(...rates);
    return rates[question.correctIndex] === best ? 1 / rates.filter((each) => each === best).length : 0;
  });
  return chances.reduce((sum, chance) => sum + chance, 0) / questions.length;
}

const rankByLength = (option: string, { options }: Question) =>
  options.filter((other) => other.length > option.length).length;

test('our bank has at least 240 different questions, on each of the main acts', () => {
  const acts = new Set(questions.map(({ ref }) => actIdOf(ref)));
  expect(new Set(questions.map(({ text }) => fold(text))).size).toBe(questions.length);
  expect(questions.length).toBeGreaterThanOrEqual(240);
  expect(['580-19', 'kupap', 'kk', 'kpk', 'constitution', 'pdr'].filter((act) => !acts.has(act))).toEqual([]);
});

// Chance scores a quarter; a third is three standard deviations above it for 240 questions.
test.each([0, 1, 2, 3])('neither position %i nor that rank by length gives the answer away', (place) => {
  expect(scoreOfGuessing((_, index) => Number(index === place))).toBeLessThan(1 / 3);
  expect(
    scoreOfGuessing((option, _, question) => -Math.abs(rankByLength(option, question) - place)),
  ).toBeLessThan(1 / 3);
});
