/** The placeholders that any fabula may use, and their labels. The offence draft fills them from its form. */
export const COMMON_FIELDS = {
  date: 'Дата',
  time: 'Час',
  place: 'Місце',
  person: 'Прізвище, ім’я, по батькові',
  vehicle: 'Марка, модель',
  plate: 'Номер',
  vin: 'VIN',
} as const;

export type CommonField = keyof typeof COMMON_FIELDS;

/**
 * A fabula's text has three constructs:
 * - `{speed}`, a placeholder;
 * - `{side: праворуч | ліворуч}`, a choice, whose options may hold any construct;
 * - `[проїхав/проїхала]`, a masculine and a feminine form.
 */
export interface Template {
  text: string;
  /** The labels of the placeholders and choices that are not common ones. */
  fields: Readonly<Record<string, string>>;
}

export type Sex = 'male' | 'female';

export interface Filling {
  sex: Sex;
  /** By name: a placeholder's text, or the `key` of the chosen option. */
  values: Readonly<Record<string, string>>;
}

/** A label that ends in a unit of measure asks for a number. The text gives the unit itself. */
export const UNIT = /, (км\/год|м|мм|г|т|‰|грн|осіб)$/;

export const NO_FILLING: Filling = { sex: 'male', values: {} };

const LABELS: Readonly<Record<string, string>> = COMMON_FIELDS;

export const labelOf = ({ fields }: Template, name: string): string => fields[name] ?? LABELS[name] ?? name;
