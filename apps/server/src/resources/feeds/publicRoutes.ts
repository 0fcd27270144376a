import { getBorder, getCameras } from '@traffic-law/api/feeds';
import { carsWaitMinutes, vehiclesWaiting } from '@traffic-law/core/border';
import type { Dated } from '@traffic-law/core/freshness';
import type { Services } from '../../resource.ts';
import { borderFeed } from './border/borderFeed.ts';
import { cameraFeed } from './cameras/cameraFeed.ts';
import { cameraReadings, eQueueReadings, LAST, type Correction } from './collections.ts';
import { shownRows } from './staff/correctedRows.ts';

const exactly = (updatedAt: string): Dated => ({ updatedAt, monthOnly: false });
const timeOf = ({ updatedAt, monthOnly }: Dated): Dated => ({ updatedAt, monthOnly });

/** A row's time is its source's. Only one that staff added takes the time of their entry. */
function datedBy(reading: Dated | null, correction: Correction | undefined): Dated {
  if (reading) return timeOf(reading);
  return exactly(correction?.at ?? new Date(0).toISOString());
}

export function addPublicRoutes({ routes, store }: Services): void {
  routes.public(getBorder, async () => {
    const [rows, reading] = await Promise.all([
      shownRows(store, borderFeed),
      store.collection(eQueueReadings).get(LAST),
    ]);
    return rows.map(({ entry, correction }) => {
      const queues = reading?.rows.find(({ id }) => id === entry.id)?.queues;
      const eQueue = reading && queues ? { ...timeOf(reading), queues } : null;
      return {
        ...entry,
        ...(entry.countedAt ? exactly(entry.countedAt) : datedBy(eQueue, correction)),
        vehiclesWaiting: vehiclesWaiting(entry),
        waitMinutes: carsWaitMinutes(entry),
        corrected: correction !== undefined,
        eQueue,
      };
    });
  });

  routes.public(getCameras, async () => {
    const [rows, reading] = await Promise.all([
      shownRows(store, cameraFeed),
      store.collection(cameraReadings).get(LAST),
    ]);
    return rows.map(({ entry, source, correction }) => ({
      ...entry,
      ...datedBy(source ? reading : null, correction),
      corrected: correction !== undefined,
    }));
  });
}
