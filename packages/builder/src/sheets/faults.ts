import type { Wording } from '@traffic-law/core/wording';
import { MB, SHEET_LIMITS } from './limits.ts';

export interface Fault {
  /** As a spreadsheet numbers it; null for a fault of the whole file. */
  row: number | null;
  cause: Wording;
}

/** Stops the reading of a row or of the file. */
export class Unreadable extends Error {
  readonly fault: Fault;

  constructor(cause: Wording, row: number | null = null) {
    super(cause.en);
    this.fault = { row, cause };
  }
}

export const describeFault = ({ row, cause }: Fault): string => (row ? `row ${row}: ${cause.en}` : cause.en);

export const say = (en: string, uk: string): Wording => ({ en, uk });
export const quote = (text: string): string => `«${text.length > 40 ? `${text.slice(0, 40)}…` : text}»`;

export const sheetCauses = {
  unpacksTooLarge: (bytes: number) =>
    say(
      `the workbook unpacks to more than ${bytes / MB} MB`,
      `Розпакована книга більша за ${bytes / MB} МБ.`,
    ),
  farCell: (address: string) =>
    say(
      `the cell ${address} stretches the workbook past ${SHEET_LIMITS.cells} cells: clear it`,
      `Клітинка ${address} розтягує книгу понад ${SHEET_LIMITS.cells} клітинок. Очистьте її.`,
    ),
  tooManyCells: say(
    `the file has more than ${SHEET_LIMITS.cells} cells: delete its empty columns and rows`,
    `У файлі понад ${SHEET_LIMITS.cells} клітинок. Видаліть порожні стовпці й рядки.`,
  ),
  rounded: (text: string) =>
    say(
      `the spreadsheet rounded a number to ${quote(text)}: format the column as text and save it again`,
      `Таблиця округлила число до ${quote(text)}. Задайте стовпцю текстовий формат і збережіть знову.`,
    ),
  notXlsx: say(
    'the file is damaged, locked by a password, or of another format such as XLS or ODS: save it as XLSX or CSV',
    'Файл пошкоджений, захищений паролем або має інший формат, як-от XLS чи ODS. Збережіть його як XLSX або CSV.',
  ),
  columnTwice: (name: string) =>
    say(`the column ${quote(name)} repeats another`, `Стовпець ${quote(name)} повторює інший.`),
  openQuote: say('a quotation mark is opened and not closed', 'Лапки відкрито й не закрито.'),
  garbled: say(
    'letters were lost or garbled in saving: save the original as XLSX or "CSV UTF-8"',
    'Під час збереження літери спотворено. Збережіть оригінал як XLSX або «CSV UTF-8».',
  ),
  converted: (column: string) =>
    say(
      `the spreadsheet made a date, a fraction or a percentage of the cell under ${quote(column)}: format it as text and retype it`,
      `У стовпці ${quote(column)} таблиця зробила з тексту дату, дріб або відсоток. Задайте текстовий формат і введіть його знову.`,
    ),
  formulaError: (column: string) =>
    say(
      `the cell under ${quote(column)} holds a formula's error`,
      `У стовпці ${quote(column)} помилка формули.`,
    ),
  strayCell: (text: string) =>
    say(
      `${quote(text)} stands under no column name: a separator inside a text may have split it`,
      `${quote(text)} стоїть у стовпці без назви. Можливо, текст розірвав розділювач.`,
    ),
};
