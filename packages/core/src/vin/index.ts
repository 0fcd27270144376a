export { checkDigitOf } from './checkDigit.ts';
export { decodeVin, vinProblem, type DecodedVin, type VinProblem } from './decode.ts';
export type { Country, Region } from './origin.ts';
export { tidyVin, VIN_LENGTH, vinInBarcode } from './tidy.ts';
