import { randomUUID } from 'node:crypto';
import type { StaffAccount } from '@traffic-law/api/staff';
import { defineCollection } from '../store/index.ts';
import { hashPassword, type PasswordHash } from './passwords.ts';

interface Credentials {
  password: PasswordHash;
  /** Tokens carry it, so a new one ends the account's sessions. */
  stamp: string;
}

export type Account = StaffAccount & Credentials;

export const accounts = defineCollection<Account>('staff');

export const credentialsFor = async (password: string): Promise<Credentials> => ({
  password: await hashPassword(password),
  stamp: randomUUID(),
});

export const newAccount = async (login: string, password: string): Promise<Account> => ({
  id: login,
  createdAt: new Date().toISOString(),
  lastSignInAt: null,
  ...(await credentialsFor(password)),
});
