/** An index as it is shown: ², ⁹⁻¹. */
export const INDEX = '[⁰¹²³⁴-⁹][⁰¹²³⁴-⁹⁻]*';

/** «122», «122²». */
export const NUMBER = `\\d+(?:${INDEX})?`;

/** Pages mix the Latin and the Cyrillic I and X, even inside one number. */
export const ROMAN = '[IVXLІХ]+';

export const latinRoman = (numeral: string): string => numeral.replaceAll('І', 'I').replaceAll('Х', 'X');

/** Orders plain numbers as the law does: 9, 9-1, 9-10, 10; and 1.9 before 1.10. */
export function compareNumbers(a: string, b: string): number {
  const [left, right] = [a.split(/[.-]/), b.split(/[.-]/)];
  for (let at = 0; at < Math.max(left.length, right.length); at++) {
    const difference = Number(left[at] ?? -1) - Number(right[at] ?? -1);
    if (difference) return difference;
  }
  return 0;
}

/** Whether a number comes after another, with at most `gap` whole numbers left out between them. */
export const follows = (previous: string, next: string, gap = 0): boolean =>
  compareNumbers(previous, next) < 0 && parseInt(next) - parseInt(previous) <= gap + 1;
