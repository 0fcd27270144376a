/** In an offence's `checked`, these say something by being empty. */
const WHEN_BLANK: Record<string, unknown> = { nmMin: null, nmMax: null, decidedBy: [] };

const isBlank = (value: unknown) =>
  value == null || value === '' || (Array.isArray(value) && value.length === 0);

function tidy(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(tidy).filter((item) => !isBlank(item));
  if (typeof value === 'string') return value.trim();
  return typeof value === 'object' && value !== null ? withoutBlanks(value) : value;
}

/** A form gives an empty field as null or an empty list, where a content file leaves it out. */
export function withoutBlanks(values: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(values).flatMap(([name, typed]) => {
      const value = tidy(typed);
      if (!isBlank(value)) return [[name, value]];
      return Object.hasOwn(WHEN_BLANK, name) ? [[name, WHEN_BLANK[name]]] : [];
    }),
  );
}
