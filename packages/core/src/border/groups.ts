import { NEIGHBOURS, type Crossing, type Neighbour } from './crossings.ts';

export interface CrossingGroup<Point> {
  key: Neighbour | 'favourites';
  points: Point[];
}

/** Favourites first, then a group a country, each by name. */
export function groupCrossings<Point extends Crossing>(
  points: readonly Point[],
  favourites: readonly string[],
): CrossingGroup<Point>[] {
  const sorted = [...points].sort((a, b) => a.name.localeCompare(b.name, 'uk'));
  const keyOf = ({ id, neighbour }: Point) => (favourites.includes(id) ? 'favourites' : neighbour);
  return (['favourites', ...NEIGHBOURS] as const)
    .map((key) => ({ key, points: sorted.filter((point) => keyOf(point) === key) }))
    .filter((group) => group.points.length > 0);
}
