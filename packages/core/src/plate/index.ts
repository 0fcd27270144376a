import { tidyVin } from '../vin/index.ts';
import { PLATE_REGIONS, type PlateRegion } from './regions.ts';

export type { PlateRegion } from './regions.ts';

export interface Plate {
  text: string;
  /** Where a Ukrainian plate with this code was issued. Some foreign plates have the same pattern. */
  region: PlateRegion | null;
}

const CURRENT = /^([A-Z]{2})(\d{4})([A-Z]{2})$/;
const OF_1995 = /^(\d\d)(\d{3})(\d\d)([A-ZА-ЯІ]{2})$/;

const regionOf = (code: string | undefined) =>
  PLATE_REGIONS.find(({ codes }) => codes.some((known) => known === code)) ?? null;

/** A plate as people type it. One of no Ukrainian pattern, foreign or personal, changes only in case and spacing. */
export function readPlate(typed: string): Plate {
  const text = typed.trim().toUpperCase().replace(/\s+/g, ' ');
  // Plates and VINs are mistyped alike: with spaces, dashes and Cyrillic twins of Latin letters.
  const current = CURRENT.exec(tidyVin(text));
  if (current) return { text: current.slice(1).join(' '), region: regionOf(current[1]) };
  const old = OF_1995.exec(text.replace(/[ -]/g, ''));
  if (old) return { text: `${old[1]} ${old[2]}-${old[3]} ${old[4]}`, region: regionOf(old[1]) };
  return { text, region: null };
}
