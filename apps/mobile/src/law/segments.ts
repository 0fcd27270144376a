export interface Range {
  start: number;
  end: number;
}

export interface Segment<T> extends Range {
  /** The ranges that cover this stretch. */
  within: T[];
}

/** Cuts a text at every edge of the ranges, which may overlap. */
export function segmentsOf<T extends Range>(length: number, ranges: readonly T[]): Segment<T>[] {
  const edges = [...new Set([0, length, ...ranges.flatMap(({ start, end }) => [start, end])])]
    .filter((edge) => edge >= 0 && edge <= length)
    .sort((a, b) => a - b);
  return edges.slice(1).map((end, index) => {
    const start = edges[index] ?? 0;
    return { start, end, within: ranges.filter((range) => range.start <= start && range.end >= end) };
  });
}
