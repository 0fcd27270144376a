import type { Progress } from './progress.ts';

/** Fewer answers than this say little about a topic. */
const ENOUGH_ANSWERS = 3;

export interface TopicScore {
  bankId: string;
  topic: string;
  asked: number;
  right: number;
}

/** The topics with a wrong answer, from the lowest share of right ones. */
export function weakestTopics(progress: readonly Progress[], count: number): TopicScore[] {
  const scores = new Map<string, TopicScore>();
  for (const { bankId, topic, asked, right } of progress) {
    const key = `${bankId}/${topic}`;
    const sum = scores.get(key);
    scores.set(key, { bankId, topic, asked: asked + (sum?.asked ?? 0), right: right + (sum?.right ?? 0) });
  }
  return [...scores.values()]
    .filter(({ asked, right }) => asked >= ENOUGH_ANSWERS && right < asked)
    .sort((a, b) => a.right / a.asked - b.right / b.asked || b.asked - a.asked)
    .slice(0, count);
}

/** The keys of the questions whose last answer was right. */
export const knownKeys = (progress: readonly Progress[]): string[] =>
  progress.filter(({ streak }) => streak > 0).map(({ id }) => id);
