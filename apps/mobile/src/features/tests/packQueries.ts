import type { UseQueryResult } from '@tanstack/react-query';
import { doubtAbout, knownKeys, questionKey, type Doubt, type Question } from '@traffic-law/core/exam';
import {
  countByTopic,
  getQuestions,
  listBanks,
  type Bank,
  type TopicCount,
} from '@traffic-law/pack/questions';
import { usePackQuery } from '../../data/pack';
import { useRecords } from '../../data/personal';
import { progress } from './records';

export const useBanks = (): UseQueryResult<Bank[]> => usePackQuery(['banks'], listBanks);

/** How many questions of each topic were last answered rightly. Those that the pack has lost do not count. */
export function useKnown(): TopicCount[] {
  const keys = knownKeys(useRecords(progress).data ?? []);
  return usePackQuery(['known', keys], (db) => countByTopic(db, keys)).data ?? [];
}

/** Tells whether a kept copy of one of these questions still agrees with the pack. */
export function useDoubts(kept: readonly Question[]): (question: Question) => Doubt | null {
  const keys = kept.map(questionKey);
  const current = usePackQuery(['questions', keys], async (db) => {
    const questions = await getQuestions(db, keys);
    return new Map(questions.map((question) => [questionKey(question), question]));
  }).data;
  return (question) => (current ? doubtAbout(question, current.get(questionKey(question))) : null);
}

export const knownIn = (known: readonly TopicCount[], bankId: string, topic?: string): number =>
  known
    .filter((each) => each.bankId === bankId && (topic === undefined || each.title === topic))
    .reduce((sum, { count }) => sum + count, 0);
