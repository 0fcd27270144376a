import { minimumsToKopiykas, type Kopiykas, type MoneyLanguage } from '../money/index.ts';
import { hasAtMostDecimals, parseDecimal } from '../numbers/index.ts';

const MAX_FACTOR = 100_000;
export const MULTIPLE_DECIMALS = 6;
const MINIMUM_DECIMALS = 2;

export type FactorProblem = 'empty' | 'notNumber' | 'notPositive' | 'tooLarge' | 'tooPrecise';
export type Factor = { value: number; problem?: undefined } | { value?: undefined; problem: FactorProblem };

function readFactor(typed: string, language: MoneyLanguage, decimals: number): Factor {
  if (!typed.trim()) return { problem: 'empty' };
  const value = parseDecimal(typed, language);
  if (value === null) return { problem: 'notNumber' };
  if (value <= 0) return { problem: 'notPositive' };
  if (value > MAX_FACTOR) return { problem: 'tooLarge' };
  return hasAtMostDecimals(value, decimals) ? { value } : { problem: 'tooPrecise' };
}

const readMultiple = (typed: string, language: MoneyLanguage): Factor =>
  readFactor(typed, language, MULTIPLE_DECIMALS);

/** The non-taxable minimum, in hryvnia and whole kopiykas. */
export const readMinimum = (typed: string, language: MoneyLanguage): Factor =>
  readFactor(typed, language, MINIMUM_DECIMALS);

export interface CalculatorForm {
  multiple: string;
  /** The upper end of a range; empty for a single sum. */
  upTo: string;
  minimum: string;
}

export interface Calculation {
  problems: { multiple?: FactorProblem; upTo?: FactorProblem | 'belowLower'; minimum?: FactorProblem };
  /** One sum, or the two ends of a range; none while there is a problem. */
  sums: { multiple: number; minimum: number; kopiykas: Kopiykas }[];
}

export function calculateFine(form: CalculatorForm, language: MoneyLanguage): Calculation {
  const lower = readMultiple(form.multiple, language);
  const upper = form.upTo.trim() ? readMultiple(form.upTo, language) : null;
  const { value: minimum, problem } = readMinimum(form.minimum, language);
  const reversed = lower.value && upper?.value && upper.value < lower.value;
  const problems: Calculation['problems'] = {
    multiple: lower.problem,
    upTo: reversed ? 'belowLower' : upper?.problem,
    minimum: problem,
  };
  if (!lower.value || !minimum || problems.upTo) return { problems, sums: [] };
  const multiples = [...new Set([lower.value, upper?.value ?? lower.value])];
  return {
    problems,
    sums: multiples.map((multiple) => ({
      multiple,
      minimum,
      kopiykas: minimumsToKopiykas(multiple, minimum),
    })),
  };
}
