import { identifyCrossing, type Neighbour } from '@traffic-law/core/border';
import { z } from 'zod';
import type { QueuedCrossing } from '../collections.ts';
import type { Parsed } from '../feed.ts';

const COUNTRIES: Record<number, Neighbour> = { 112: 'MD', 133: 'PL', 136: 'RO', 149: 'SK', 167: 'HU' };

const figure = (max: number) => z.int().min(0).max(max).nullable().catch(null);

const replySchema = z.object({
  data: z.array(
    z.object({
      title: z.string().max(300),
      country_id: z.int(),
      is_paused: z.boolean(),
      /** Seconds. */
      wait_time: figure(365 * 86_400),
      vehicle_in_active_queues_counts: figure(100_000),
    }),
  ),
});

function queuesIn(json: string) {
  try {
    return replySchema.parse(JSON.parse(json)).data;
  } catch (error) {
    throw new Error('Відповідь не схожа на перелік черг', { cause: error });
  }
}

/** єЧерга's lorry queues, gathered by crossing. A title is the crossing, and then which lorries may join. */
export function readEQueue(json: string): Parsed<QueuedCrossing> {
  const crossings = new Map<string, QueuedCrossing>();
  const skipped: string[] = [];
  for (const queue of queuesIn(json)) {
    const [, name = queue.title, kind = ''] = /^(.+?)(?: \((?=для )|\. )(.+)$/.exec(queue.title) ?? [];
    const crossing = identifyCrossing(name, COUNTRIES[queue.country_id]);
    if (!crossing) {
      skipped.push(queue.title);
      continue;
    }
    const { wait_time: seconds, vehicle_in_active_queues_counts: vehicles, is_paused: paused } = queue;
    // A paused queue with lorries in it reports a wait of 0, which means that there is no forecast.
    const waitMinutes = seconds === null || (paused && seconds === 0) ? null : Math.ceil(seconds / 60);
    const title = kind.includes('(') ? kind : kind.replace(/\)$/, '');
    const queues = [...(crossings.get(crossing.id)?.queues ?? []), { title, vehicles, waitMinutes, paused }];
    crossings.set(crossing.id, { ...crossing, queues });
  }
  const rows = [...crossings.values()];
  if (!rows.some(({ queues }) => queues.some(({ vehicles }) => vehicles !== null))) {
    throw new Error('У відповіді немає жодної черги');
  }
  return { rows, skipped };
}
