export type Region = 'Africa' | 'Asia' | 'Europe' | 'North America' | 'Oceania' | 'South America';

const REGIONS: [RegExp, Region][] = [
  [/^[A-D]/, 'Africa'],
  [/^[HJ-R]/, 'Asia'],
  [/^[ES-Z]/, 'Europe'],
  [/^(6|7[A-E])/, 'Oceania'],
  [/^[1-57]/, 'North America'],
  [/^[89]/, 'South America'],
];

/** The ranges of ISO 3780 in which vehicles are made, by the first two characters. */
const COUNTRIES = {
  AR: /^8[A-E]/,
  AT: /^V[A-E]/,
  AU: /^6[A-W]/,
  BE: /^Y[A-E]/,
  BG: /^X[A-C]/,
  BR: /^9[A-E1-9]/,
  BY: /^Y[3-5]/,
  CA: /^2/,
  CH: /^T[A-H]/,
  CN: /^[HL]/,
  CZ: /^T[J-P]/,
  DE: /^(W|S[N-T])/,
  ES: /^V[S-W]/,
  FI: /^Y[F-K]/,
  // Stellantis's VXE and VXK are French, though the rest of VX was Yugoslavia's.
  FR: /^V([F-R]|X[EFK]|Y[CEFS])/,
  GB: /^S[A-M]/,
  HU: /^T[R-V]/,
  ID: /^M[F-K]/,
  IN: /^M[A-EYZ]/,
  IR: /^N[A-E]/,
  IT: /^Z[A-R]/,
  JP: /^J/,
  KR: /^K[L-R]/,
  MX: /^3[A-X]/,
  MY: /^P[L-R]/,
  NL: /^X[L-NR]/,
  NZ: /^7[A-E]/,
  PL: /^S[U-Z]/,
  PT: /^T[W-Z]/,
  RO: /^U[U-X]/,
  RU: /^(E|X[S-U3-90]|XW[^B]|Z[6-90])/,
  SE: /^Y[S-W]/,
  SI: /^Z[X-Z]/,
  SK: /^U[5-7]/,
  TH: /^M[L-R]/,
  TR: /^N[L-R]/,
  TW: /^R[F-K]/,
  UA: /^Y[6-9]/,
  US: /^([145]|7[F-Z\d])/,
  UZ: /^XWB/,
  VN: /^R[L-N]/,
  ZA: /^A[A-H]/,
};

export type Country = keyof typeof COUNTRIES;

const COUNTRY_RANGES = Object.entries(COUNTRIES) as [Country, RegExp][];

export const regionOf = (vin: string): Region | null =>
  REGIONS.find(([range]) => range.test(vin))?.[1] ?? null;

export const countryOf = (vin: string): Country | null =>
  COUNTRY_RANGES.find(([, range]) => range.test(vin))?.[0] ?? null;
