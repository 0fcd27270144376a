/** What stands before a crossing on the way out of Ukraine. Null is unknown. */
export interface Queue {
  closed: boolean;
  /** The crossing is open, but not to cars. */
  carsBarred: boolean;
  cars: number | null;
  carsPerHour: number | null;
  lorries: number | null;
}

/** An estimate: the cars' queue over their rate. That rate says nothing of lorries. */
export function carsWaitMinutes({ closed, carsBarred, cars, carsPerHour }: Queue): number | null {
  if (closed || carsBarred || cars === null) return null;
  if (cars === 0) return 0;
  return carsPerHour ? Math.ceil((cars * 60) / carsPerHour) : null;
}

/** Unknown unless both parts are known. */
export function vehiclesWaiting({ carsBarred, cars, lorries }: Queue): number | null {
  if (lorries === null) return null;
  if (cars === null) return carsBarred ? lorries : null;
  return cars + lorries;
}
