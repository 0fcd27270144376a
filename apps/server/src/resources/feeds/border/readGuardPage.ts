import { borderEntrySchema } from '@traffic-law/api/feeds';
import { identifyCrossing, NEIGHBOUR_NAMES, NEIGHBOURS } from '@traffic-law/core/border';
import { DomUtils, parseDocument } from 'htmlparser2';
import type { CountedCrossing } from '../collections.ts';
import type { Parsed } from '../feed.ts';
import { isAhead, parseKyivTime } from '../kyivTime.ts';

/** The attributes of one `<option>` of the map's list of crossings. */
export type GuardOption = Partial<Record<string, string>>;

const neighbourOf = (option: GuardOption) =>
  NEIGHBOURS.find((code) => NEIGHBOUR_NAMES[code].en.toLowerCase() === option['data-country']?.toLowerCase());

function readQueue(option: GuardOption) {
  const lines = (option['data-state_of_busy'] ?? '').split(/<br\s*\/?>/i);
  const said = (label: RegExp) =>
    lines
      .find((line) => label.test(line))
      ?.split(':')[1]
      ?.trim() ?? '';
  function figure(text: string) {
    const digits = /^(\d+)(авто(\/год)?\.?)?$/.exec(text.replace(/\s/g, ''))?.[1];
    // Grey is the map's colour for "no data".
    return !digits || (option['data-color'] === 'grey' && Number(digits) === 0) ? null : Number(digits);
  }
  const cars = said(/кількість легкових/i);
  return {
    closed: /закри|зачин/i.test(option['data-state'] ?? ''),
    carsBarred: /не здійснюється/i.test(cars),
    cars: figure(cars),
    carsPerHour: figure(said(/оформлення легкових/i)),
    lorries: figure(said(/кількість вантажних/i)),
  };
}

export function readGuardOptions(options: GuardOption[]): Parsed<CountedCrossing> {
  const parsed: Parsed<CountedCrossing> = { rows: [], skipped: [] };
  for (const option of options) {
    const crossing = identifyCrossing(option.value ?? '', neighbourOf(option));
    if (!crossing) continue;
    const countedAt = parseKyivTime(option['data-created_at'] ?? '');
    const entry = borderEntrySchema.safeParse({ ...crossing, ...readQueue(option), countedAt }).data;
    if (entry && countedAt && !isAhead(countedAt)) parsed.rows.push({ ...entry, id: crossing.id, countedAt });
    else parsed.skipped.push(crossing.name);
  }
  if (!parsed.rows.some(({ cars, lorries }) => cars !== null || lorries !== null)) {
    throw new Error('На сторінці немає жодного автомобільного пункту пропуску з чергою');
  }
  return parsed;
}

/** The road crossings of the State Border Guard's map. `data-type` is a word or a JSON array of words. */
export const readGuardPage = (html: string): Parsed<CountedCrossing> =>
  readGuardOptions(
    DomUtils.getElementsByTagName('option', parseDocument(html))
      .map((option) => option.attribs)
      .filter((option) => /\bcar\b/.test(option['data-type'] ?? '')),
  );
