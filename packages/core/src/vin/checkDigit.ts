const WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];

/** A character's value is its place in this string, modulo 10. */
const TRANSLITERATION = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';

/** What position 9 should hold under the North American rule (49 CFR 565.15). */
export function checkDigitOf(vin: string): string {
  let sum = 0;
  WEIGHTS.forEach((weight, at) => (sum += weight * (TRANSLITERATION.indexOf(vin.charAt(at)) % 10)));
  return '0123456789X'.charAt(sum % 11);
}
