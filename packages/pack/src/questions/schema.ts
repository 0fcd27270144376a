import type { BankAbout } from '@traffic-law/core/exam';

export interface Bank extends BankAbout {
  /** Cards have only the right answer. */
  cards: boolean;
  /** Its questions hold `count` consecutive positions from `first`, so a draw reads only what it draws. */
  first: number;
  count: number;
}

export interface Topic {
  title: string;
  count: number;
}

export const QUESTIONS_SCHEMA = `
CREATE TABLE banks (
  position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, about TEXT NOT NULL, cards INTEGER NOT NULL,
  first INTEGER NOT NULL, count INTEGER NOT NULL
);
CREATE TABLE question_topics (
  position INTEGER PRIMARY KEY, bank_id TEXT NOT NULL, title TEXT NOT NULL, section TEXT,
  first INTEGER NOT NULL, count INTEGER NOT NULL, UNIQUE (bank_id, title)
);
CREATE TABLE questions (
  position INTEGER PRIMARY KEY, key TEXT NOT NULL UNIQUE, topic INTEGER NOT NULL, text TEXT NOT NULL,
  options TEXT NOT NULL, correct_index INTEGER NOT NULL, explanation TEXT, ref TEXT, law_changed INTEGER NOT NULL
);`;
