import { isCard } from '@traffic-law/core/exam';
import { fold } from '@traffic-law/core/text';
import { SHEET_LIMITS, Unreadable, type Fault, type HeadedSheet, type Table } from '../sheets/index.ts';
import { tidy } from './cells.ts';
import { causes } from './faults.ts';
import { readHeader, type Header } from './header.ts';
import { alphabetsOf, readLabel } from './letters.ts';
import { LIMITS } from './limits.ts';
import { idFromWords, readQuestion } from './readQuestion.ts';
import type { BankQuestion } from './types.ts';

const SOLE_TOPIC = 'Загальні питання';

export interface Reading {
  /** Empty if there is any fault. */
  questions: BankQuestion[];
  /** The first hundred, by row. */
  faults: Fault[];
  ignoredColumns: string[];
}

type Numbered = { row: number; question: BankQuestion };

function rowsUnder(header: Header, table: Table) {
  if (table.length > SHEET_LIMITS.rows) throw new Unreadable(causes.tooMany);
  const repeatsHeader = (cells: Table[number]) =>
    header.names.every((name, at) => tidy(cells[at]) === tidy(name));
  const rows = table
    .map((cells, index) => ({ cells, row: index + 1 }))
    .slice(header.at + 1)
    .filter(({ cells }) => cells.some((cell) => cell !== null && tidy(cell)) && !repeatsHeader(cells));
  if (rows.length === 0) throw new Unreadable(causes.noQuestions);
  if (rows.length > LIMITS.questions) throw new Unreadable(causes.tooMany);
  return rows;
}

function faultsAmong(read: readonly Numbered[]): Fault[] {
  const hasChoices = read.some(({ question }) => !isCard(question));
  const rowOfId = new Map<string, number>();
  return read.flatMap(({ row, question }) => {
    const first = rowOfId.get(question.id);
    if (first) {
      const hasOwnId = question.id !== idFromWords(question);
      return { row, cause: hasOwnId ? causes.sameId(question.id, first) : causes.sameQuestion(first) };
    }
    rowOfId.set(question.id, row);
    return hasChoices && isCard(question) ? { row, cause: causes.loneOption } : [];
  });
}

/** An empty topic continues the one above, as a merged cell does, and a topic keeps its first spelling. */
function withTopics(read: readonly Numbered[]): BankQuestion[] {
  const spellings = new Map<string, string>();
  let topic = SOLE_TOPIC;
  return read.map(({ question }) => {
    if (question.topic && question.topic !== topic) {
      topic = spellings.get(fold(question.topic)) ?? question.topic;
      spellings.set(fold(topic), topic);
    }
    return { ...question, topic };
  });
}

export function readTable(sheet: HeadedSheet): Reading {
  const header = readHeader(sheet);
  const rows = rowsUnder(header, sheet.table);
  const answers = rows.map(({ cells }) => readLabel(tidy(cells[header.fields.correct ?? -1])));
  if (header.options.length === 0 && answers.every(Boolean)) {
    throw new Unreadable(causes.noOptionColumns, header.at + 1);
  }
  const mixesAlphabets = alphabetsOf([...header.options.map(({ label }) => label), ...answers]).size > 1;

  const read: Numbered[] = [];
  const rowFaults: Fault[] = [];
  for (const { row, cells } of rows) {
    try {
      read.push({ row, question: readQuestion(cells, header, mixesAlphabets) });
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      if (rowFaults.push({ ...error.fault, row }) === LIMITS.faultsShown) break;
    }
  }
  const faults = [...rowFaults, ...faultsAmong(read)]
    .sort((a, b) => Number(a.row) - Number(b.row))
    .slice(0, LIMITS.faultsShown);
  return { questions: faults.length ? [] : withTopics(read), faults, ignoredColumns: header.ignored };
}
