import { createContext } from 'react';

/** What the modules call their audit actions and their jobs. */
export const Names = createContext<Record<'actions' | 'jobs', Record<string, string>>>({
  actions: {},
  jobs: {},
});
