import type { Liability } from '@traffic-law/core/sanctions';
import { assemble } from './assemble.ts';
import { NotUnderstood } from './measures.ts';
import { tokenize } from './tokens.ts';

export type ParsedSanction =
  { liabilities: Liability[]; problem?: never } | { liabilities: []; problem: string };

/** A few parts run their disposition and sanction together, so the opening words may stand anywhere. */
const SANCTION_OPENING = /(?:^|[-,] )(?:тягн(?:е|уть)(?: за собою)?|кара(?:є|ю)ться):? /i;

const tidy = (text: string) =>
  text
    .replace(/['ʼ`‘]/g, '’')
    .replaceAll('\u00ad', '')
    .replace(/[–—]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.;])/g, '')
    .replace(/[.; ]+$/, '')
    .trim();

/** Several lines for one offender are sound only as the steps of a fine. */
function checkUnambiguous(liabilities: Liability[]): void {
  const cases = new Set(liabilities.map(({ subjectWords, condition }) => `${subjectWords}|${condition}`));
  if (cases.size < liabilities.length) throw new NotUnderstood('two sums apply to the same case');
  for (const { alternatives } of liabilities)
    if (alternatives.filter(({ main }) => main.kind === 'fine').length > 1)
      throw new NotUnderstood('two fines are alternatives to each other');
}

/** Reads a sanction whole or not at all: where a word is not accounted for, there is no sum. */
export function parseSanction(sanction: string): ParsedSanction {
  const text = tidy(sanction);
  const opening = SANCTION_OPENING.exec(text);
  try {
    if (!opening) throw new NotUnderstood('it does not open as a sanction');
    const liabilities = assemble(tokenize(text.slice(opening.index + opening[0].length)));
    checkUnambiguous(liabilities);
    return { liabilities };
  } catch (error) {
    if (error instanceof NotUnderstood) return { liabilities: [], problem: error.message };
    throw error;
  }
}
