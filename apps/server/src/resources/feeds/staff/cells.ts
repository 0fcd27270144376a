import { parseDecimal, wholeDigits } from '@traffic-law/core/numbers';
import { fold } from '@traffic-law/core/text';
import type { Column } from '../feed.ts';

type Cell = Omit<Column, 'headings'>;

export const textCell: Cell = { read: (cell) => cell, wants: 'текст до 200 знаків' };

export const numberCell = (wants: string): Cell => ({
  read: (cell) => parseDecimal(cell) ?? undefined,
  wants,
});

/** `1,000` and `1.000` are refused: they may be one or a thousand. */
export const wholeCell = (wants: string): Cell => ({
  read(cell) {
    const digits = wholeDigits(cell.replace(/\s|(?:км\/год|km\/h)$/gi, ''));
    return digits ? Number(digits) : undefined;
  },
  wants,
});

export const choiceCell = (choices: [value: string | boolean, words: string[]][]): Cell => ({
  read: (cell) => choices.find(([, words]) => words.includes(fold(cell)))?.[0],
  wants: choices.map(([, words]) => `«${words[0]}»`).join(' або '),
});

export const yesNoCell = choiceCell([
  [true, ['так', 'yes', 'true', 'істина', '1']],
  [false, ['ні', 'no', 'false', 'хибність', '0']],
]);
