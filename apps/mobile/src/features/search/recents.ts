import { MAX_QUERY_LENGTH } from '@traffic-law/core/query';
import { fold } from '@traffic-law/core/text';
import { definePreference } from '../../data/personal';

const KEPT = 20;

/** Newest first. */
export const recentQueries = definePreference<string[]>('recentQueries', []);

const without = (query: string) => recentQueries.get().filter((each) => fold(each) !== fold(query));

export function rememberQuery(typed: string): void {
  const query = typed.trim().replace(/\s+/g, ' ');
  if (query && query.length <= MAX_QUERY_LENGTH)
    void recentQueries.set([query, ...without(query)].slice(0, KEPT));
}

export const forgetQuery = (query: string): void => void recentQueries.set(without(query));
