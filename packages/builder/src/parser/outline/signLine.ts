const CODE = '\\d\\.\\d+(?:\\.\\d+)?';
const CODES = `${CODE}(?:(?:, | і | ?- ?)${CODE})*`;
const NAME = '[“"«]\\s?([^”"»]+?)\\s?[”"»]';
const NAMED = new RegExp(`^(${CODES})\\.? ${NAME}(?: і (${CODES}) ${NAME})?(\\.?)\\s*([^]*)$`);
const UNNAMED = new RegExp(`^(${CODES}) (?:\\(([^)]*)\\) )?`);
const LATER_CODE = new RegExp(`, (${CODE}) - `, 'g');

/** «1.4.1-1.4.3, 1.6» as its four codes. A range counts through its last number. */
function expand(codes: string): string[] {
  return codes.split(/, | і /).flatMap((item) => {
    const [from = '', to = from] = item.split(/ ?- ?/);
    const stem = from.slice(0, from.lastIndexOf('.') + 1);
    const [first, last] = [Number(from.slice(stem.length)), Number(to.slice(stem.length))];
    if (!to.startsWith(stem) || !Number.isInteger(last)) return [from, to];
    return Array.from({ length: last - first + 1 }, (_, step) => `${stem}${first + step}`);
  });
}

/** A paragraph that begins with the codes that it describes. */
export interface SignLine {
  /** Each code with its name, which is empty where the paragraph gives none. */
  names: Map<string, string>;
  named: boolean;
  /** Without the code and the name, where the heading says all that they do. */
  text: string;
}

const withName = (codes: readonly string[], name: string) => codes.map((code) => [code, name] as const);

/** A marking's brackets hold its name, «стоп-лінія», or only its colour. */
function markingName(brackets = ''): string {
  const name = (brackets.split(/ - |, /)[0] ?? '').replace(/^[“"](.*)[”"]$/, '$1');
  return /^\S+ кольору$/.test(name) ? '' : name.charAt(0).toUpperCase() + name.slice(1);
}

export function readSignLine(text: string): SignLine | null {
  const [, codes, name = '', otherCodes, otherName = '', stop, rest = ''] = NAMED.exec(text) ?? [];
  if (codes) {
    const names = new Map([
      ...withName(expand(codes), name),
      ...withName(otherCodes ? expand(otherCodes) : [], otherName),
    ]);
    return { names, named: true, text: names.size === 1 && (stop || !rest) ? rest : text };
  }
  const [, bare, brackets] = UNNAMED.exec(text) ?? [];
  if (!bare) return null;
  const first = expand(bare);
  // «1.16.1 - розділяє…, 1.16.2 - розділяє…» describes both.
  const stem = first[0]?.replace(/\d+$/, '') ?? '';
  const later = [...text.matchAll(LATER_CODE)].flatMap(([, code = '']) =>
    /\..*\./.test(stem) && code.startsWith(stem) ? code : [],
  );
  return { names: new Map(withName([...first, ...later], markingName(brackets))), named: false, text };
}
