import type { Wording } from '@traffic-law/core/wording';
import { LIMITS, MB } from './limits.ts';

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

const say = (en: string, uk: string): Wording => ({ en, uk });
const quote = (text: string) => `«${text.length > 40 ? `${text.slice(0, 40)}…` : text}»`;

export const causes = {
  tooLarge: say(
    `the file is larger than ${LIMITS.bytes / MB} MB`,
    `Файл більший за ${LIMITS.bytes / MB} МБ.`,
  ),
  unpacksTooLarge: say(
    `the workbook unpacks to more than ${LIMITS.unpackedBytes / MB} MB`,
    `Розпакована книга більша за ${LIMITS.unpackedBytes / MB} МБ.`,
  ),
  tooMany: say(
    `a bank holds at most ${LIMITS.questions} questions, in ${LIMITS.rows} rows`,
    `Банк вміщує щонайбільше ${LIMITS.questions} питань у ${LIMITS.rows} рядках.`,
  ),
  farCell: (address: string) =>
    say(
      `the cell ${address} stretches the workbook past ${LIMITS.cells} cells: clear it`,
      `Клітинка ${address} розтягує книгу понад ${LIMITS.cells} клітинок. Очистьте її.`,
    ),
  notXlsx: say(
    'the file is damaged, locked by a password, or of another format such as XLS or ODS: save it as XLSX or CSV',
    'Файл пошкоджений, захищений паролем або має інший формат, як-от XLS чи ODS. Збережіть його як XLSX або CSV.',
  ),
  noHeader: say(
    'no row names the columns: "question", "correct" and "option 1", "option 2"… are needed',
    'Немає рядка з назвами стовпців. Потрібні «Питання», «Правильна відповідь» і «Варіант 1», «Варіант 2»…',
  ),
  severalSheets: (names: string[]) =>
    say(
      `several sheets hold questions (${names.map(quote).join(', ')}): put them on one`,
      `Питання є на кількох аркушах (${names.map(quote).join(', ')}). Зберіть їх на одному.`,
    ),
  columnTwice: (name: string) =>
    say(`the column ${quote(name)} repeats another`, `Стовпець ${quote(name)} повторює інший.`),
  optionColumns: say(
    'the option columns must be numbered 1, 2, 3… or lettered in one alphabet, with none left out',
    'Стовпці варіантів мають іти без пропусків: 1, 2, 3… або літерами однієї абетки.',
  ),
  noOptionColumns: say(
    'the answers are numbers or letters, but no column is named "option 1", "option 2"…',
    'Відповіді задано номерами чи літерами, але немає стовпців «Варіант 1», «Варіант 2»…',
  ),
  noQuestions: say('there are no questions under the header', 'Під назвами стовпців немає питань.'),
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
  tooLong: say(
    `a cell is longer than ${LIMITS.cellLength} characters`,
    `Клітинка довша за ${LIMITS.cellLength} символів.`,
  ),
  strayCell: (text: string) =>
    say(
      `${quote(text)} stands under no column name: a separator inside a text may have split it`,
      `${quote(text)} стоїть у стовпці без назви. Можливо, текст розірвав розділювач.`,
    ),
  noText: say('the question is empty', 'Немає тексту питання.'),
  noOptions: say('there are no options', 'Немає варіантів відповіді.'),
  emptyOption: (number: number) =>
    say(
      `option ${number} is empty, but a later one is not`,
      `Варіант ${number} порожній, а наступний заповнено.`,
    ),
  loneOption: say(
    'there is one option, while other questions have several',
    'Лише один варіант, тоді як в інших питань їх кілька.',
  ),
  noAnswer: say('the right answer is not given', 'Не вказано правильну відповідь.'),
  badAnswer: (answer: string, count: number) =>
    say(
      `the right answer ${quote(answer)} is not the number or letter of one of the ${count} options`,
      `Правильна відповідь ${quote(answer)} не є номером чи літерою одного з варіантів (їх ${count}).`,
    ),
  mixedLetters: (answer: string) =>
    say(
      `the answer ${quote(answer)} may be the second (Latin B) or the third (Cyrillic В), as the file mixes alphabets: give its number`,
      `У файлі змішано абетки, тож ${quote(answer)} може бути другим (латинська B) або третім (українська В) варіантом. Вкажіть номер.`,
    ),
  badRef: (ref: string) =>
    say(
      `the reference ${quote(ref)} is not of the form kupap:122#4`,
      `Посилання ${quote(ref)} має бути у вигляді kupap:122#4.`,
    ),
  sameId: (id: string, row: number) =>
    say(`the id ${quote(id)} is used in row ${row} too`, `Номер ${quote(id)} уже є в рядку ${row}.`),
  sameQuestion: (row: number) =>
    say(`it repeats the question of row ${row}`, `Повторює питання з рядка ${row}.`),
};
