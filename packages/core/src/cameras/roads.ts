const CLASSES: Record<string, string> = { M: 'М', H: 'Н', P: 'Р', T: 'Т' };
const INDEX = /(^|[\s,(])([MHPTМНРТ]) ?[-–]? ?(\d\d?)(?: ?[-–] ?(\d\d))?(?=$|[\s,).])/gi;

/** Writes a road's index one way: `M 06`, `м6` and `М-06` all give «М-06», in Cyrillic. */
export const tidyRoad = (written: string): string =>
  written
    .replace(/\s+/g, ' ')
    .trim()
    .replace(INDEX, (_, before: string, letter: string, number: string, branch?: string) => {
      const capital = letter.toUpperCase();
      const parts = [CLASSES[capital] ?? capital, number.padStart(2, '0'), branch];
      return before + parts.filter(Boolean).join('-');
    });

/** Kilometres and metres along a road: `465 + 483` gives `465+483`. Null if it is no such mark. */
export function tidyKm(written: string): string | null {
  const [, km, metres] = /^(\d{1,4})(?:\+(\d{1,3})|\.0)?$/.exec(written.replace(/\s|км/gi, '')) ?? [];
  if (!km) return null;
  return metres ? `${km}+${metres.padStart(3, '0')}` : km;
}
