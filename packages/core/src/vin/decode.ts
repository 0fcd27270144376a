import { checkDigitOf } from './checkDigit.ts';
import { makeOf } from './make.ts';
import { countryOf, regionOf, type Country, type Region } from './origin.ts';
import { tidyVin, VIN_LENGTH } from './tidy.ts';

export type VinProblem =
  { problem: 'length'; vin: string } | { problem: 'characters'; vin: string; characters: string[] };

export interface DecodedVin {
  vin: string;
  region: Region | null;
  /** Where the manufacturer's code is registered, which is not always where the car was built. */
  country: Country | null;
  /** The world manufacturer identifier (WMI). */
  makeCode: string;
  make: string | null;
  /** Both candidates of the 30-year cycle; empty when position 10 holds no year code. */
  years: number[];
  checkDigitValid: boolean;
}

const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_YEAR = 1980;

function yearsOf(code: string): number[] {
  const offset = YEAR_CODES.indexOf(code);
  return offset < 0 ? [] : [FIRST_YEAR + offset, FIRST_YEAR + offset + YEAR_CODES.length];
}

/** What keeps a tidied VIN from being decoded, if anything. */
export function vinProblem(vin: string): VinProblem | null {
  if (vin.length !== VIN_LENGTH) return { problem: 'length', vin };
  const foreign = vin.match(/[^A-HJ-NPR-Z\d]/gu);
  return foreign && { problem: 'characters', vin, characters: [...new Set(foreign)] };
}

export function decodeVin(typed: string): DecodedVin | VinProblem {
  const vin = tidyVin(typed);
  return (
    vinProblem(vin) ?? {
      vin,
      region: regionOf(vin),
      country: countryOf(vin),
      makeCode: vin.slice(0, 3),
      make: makeOf(vin),
      years: yearsOf(vin.charAt(9)),
      checkDigitValid: checkDigitOf(vin) === vin.charAt(8),
    }
  );
}
