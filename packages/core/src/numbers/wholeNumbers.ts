const PLAIN = /^(\d+)(?:[.,]00?)?$/;
const SCIENTIFIC = /^(\d)(?:[.,](\d+))?e\+(\d\d)$/i;

export const isScientific = (text: string): boolean => SCIENTIFIC.test(text);

/**
 * The digits of a whole number as a cell's format writes it: 1, 1.0, 1,00, 1E+00. Null for other text, for 1.000,
 * which may be a thousand, and for 1.2E+03, which has lost digits.
 */
export function wholeDigits(text: string): string | null {
  const [, first, rest = '', exponent] = SCIENTIFIC.exec(text) ?? [];
  if (!first) return PLAIN.exec(text)?.[1] ?? null;
  const places = Number(exponent);
  return rest.length >= places && !/[1-9]/.test(rest.slice(places)) ? first + rest.slice(0, places) : null;
}
