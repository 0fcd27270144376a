/** What the time really was when the device's clock last showed `device`. */
export interface ClockReading {
  device: number;
  trusted: number;
}

/** A clock this far behind was reset, as by a flat battery, and will jump when it is put right. */
const RESET_LAG_MS = 30 * 86_400_000;

/** Counts only the device clock's forward steps, so setting it back gains nothing and time still passes. */
export function readClock(last: ClockReading | null, device: number): ClockReading {
  const putRight = last && last.trusted - last.device > RESET_LAG_MS && device >= last.trusted;
  if (!last || putRight) return { device, trusted: device };
  return { device, trusted: last.trusted + Math.max(0, device - last.device) };
}
