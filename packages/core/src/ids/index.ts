/** `kupap:122`, `pdr:12.4`, `sign:3.29`, `z1413-15:II.3`: the same in every edition. */
export type ProvisionId = string;

/** A provision id, or one of its parts: `kupap:122#4`. */
export type Ref = string;

export interface ParsedRef {
  id: ProvisionId;
  /** What stands before the colon: an act's id, `sign` or `marking`. */
  prefix: string;
  number: string;
  part: string | null;
}

export const REF_PATTERN = /^[^\s:#]+:[^\s:#]+(#[\d-]+)?$/;

export function parseRef(ref: Ref): ParsedRef {
  const [id = '', part = null] = ref.split('#');
  const colon = id.indexOf(':');
  return { id, prefix: id.slice(0, colon), number: id.slice(colon + 1), part };
}

export const toRef = (id: ProvisionId, part: string | null | undefined): Ref => (part ? `${id}#${part}` : id);

export const isSignRef = (ref: Ref): boolean => /^(sign|marking):/.test(ref);

/** Signs and markings are sections 33 and 34 of the road rules. */
export const actIdOf = (ref: Ref): string => (isSignRef(ref) ? 'pdr' : parseRef(ref).prefix);

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** `122-2` as the law prints it: 122². */
export function displayNumber(number: string): string {
  return number.replace(/(?<=\d)-(\d[\d-]*)/g, (_, index: string) =>
    index.replace(/./g, (char) => (char === '-' ? '⁻' : SUPERSCRIPTS.charAt(Number(char)))),
  );
}

/** The reverse of `displayNumber`, anywhere in a text: 122² becomes `122-2`. */
export function plainNumber(text: string): string {
  return text.replace(
    /[⁰¹²³⁴-⁹][⁰¹²³⁴-⁹⁻]*/g,
    (index) => `-${index.replace(/./g, (char) => (char === '⁻' ? '-' : String(SUPERSCRIPTS.indexOf(char))))}`,
  );
}
