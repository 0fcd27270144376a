export const STALE_AFTER_HOURS = 6;

/** A source's time. A saved sample may be dated only to its month, and then stands at that month's start. */
export interface Dated {
  updatedAt: string;
  monthOnly: boolean;
}

export const isStale = (updatedAt: string, now: number): boolean =>
  now - Date.parse(updatedAt) > STALE_AFTER_HOURS * 3_600_000;

export const newestOf = <Row extends Dated>(rows: readonly Row[]): Row | undefined =>
  rows.reduce<Row | undefined>(
    (best, row) => (best && best.updatedAt >= row.updatedAt ? best : row),
    undefined,
  );
