import type { Ref } from '../ids/index.ts';
import { parseDecimal } from '../numbers/index.ts';

export interface SpeedingBand {
  /** The band begins above this excess, in km/h: the law says «більш як на». */
  over: number;
  part: Ref;
  /** Its entry in the catalogue of offences. */
  offenceId: string;
}

/** Gravest first. An excess too small for article 122 is one of the «other» breaches of article 125. */
export const SPEEDING_BANDS: readonly SpeedingBand[] = [
  { over: 50, part: 'kupap:122#4', offenceId: 'speeding-over-50' },
  { over: 20, part: 'kupap:122#1', offenceId: 'speeding-over-20' },
  { over: 0, part: 'kupap:125#1', offenceId: 'speeding-up-to-20' },
];

/** The general limits of the road rules' points 12.4 to 12.6, for a quick choice. */
export const COMMON_LIMITS = [20, 50, 90, 110, 130] as const;

export const MAX_SPEED = 400;

/** Reads «72», « 72,5 » or «72 км/год». Null for anything that is not a speed. */
export function parseSpeed(typed: string): number | null {
  const speed = parseDecimal(typed.replace(/(?:км\/?(?:год|г)?|km\/?h)\s*$/i, '')) ?? 0;
  return speed > 0 && speed <= MAX_SPEED ? speed : null;
}

/** Null within the limit. */
export function speedingOf(limit: number, speed: number): (SpeedingBand & { excess: number }) | null {
  // Rounded, or floats would put 70.4 in a zone of 50.4 just above 20.
  const excess = Math.round((speed - limit) * 1000) / 1000;
  const band = SPEEDING_BANDS.find(({ over }) => excess > over);
  return band ? { ...band, excess } : null;
}
