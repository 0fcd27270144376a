/** `count` distinct whole numbers below `size`, in random order. The work does not depend on `size`. */
export function draw(size: number, count: number, random: () => number = Math.random): number[] {
  // A Fisher–Yates shuffle that stops early and remembers only the places it has touched.
  const moved = new Map<number, number>();
  return Array.from({ length: Math.min(count, size) }, (_, place) => {
    const picked = place + Math.floor(random() * (size - place));
    const value = moved.get(picked) ?? picked;
    moved.set(picked, moved.get(place) ?? place);
    return value;
  });
}
