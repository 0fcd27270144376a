// What `jest.mock` gives in place of the native modules that personal data rests on.
import { randomFillSync, randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { nodeSqlite } from './nodeSqlite.ts';

export const expoSqlite = { openDatabaseAsync: async () => nodeSqlite() };

export const expoCrypto = { randomUUID, getRandomValues: randomFillSync };

const keychain = new Map<string, string>();

export const expoSecureStore = {
  getItemAsync: async (name: string) => keychain.get(name) ?? null,
  setItemAsync: jest.fn(async (name: string, value: string) => void keychain.set(name, value)),
};
