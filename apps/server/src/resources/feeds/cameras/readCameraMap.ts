import { cameraEntrySchema, type CameraEntry } from '@traffic-law/api/feeds';
import { tidyKm, tidyRoad } from '@traffic-law/core/cameras';
import { DomUtils, parseDocument } from 'htmlparser2';
import type { Parsed } from '../feed.ts';

type Element = ReturnType<typeof DomUtils.getElementsByTagName>[number];

const squeezed = (text: string) => text.replace(/\s+/g, ' ').trim();
const textOf = (tag: string, within: Element) =>
  DomUtils.textContent(DomUtils.getElementsByTagName(tag, within, true, 1));

/** Looks a field up by any of its names: the map's columns were renamed between 2023 and 2026. */
function fieldsOf(placemark: Element): (...names: string[]) => string {
  const data = DomUtils.getElementsByTagName('Data', placemark);
  const values = new Map(
    data.map((field) => [squeezed(field.attribs.name ?? ''), textOf('value', field).trim()]),
  );
  return (...names) => names.map((name) => values.get(name)).find(Boolean) ?? '';
}

/** A point is written lon,lat; the text, which stands in for a missing point, lat lon. */
function positionOf(placemark: Element, written: string) {
  const [lon, lat] = textOf('coordinates', placemark).split(',').map(Number);
  if (lon && lat) return { lat, lon };
  const numbers = (written.match(/\d+[.,]\d+/g) ?? []).map((number) => Number(number.replace(',', '.')));
  return { lat: numbers[0], lon: numbers[1] };
}

/** `50`, `90км/год`, or `50` and `80` where the limit is raised for a season. Anything else is unknown. */
function limitsOf(written: string) {
  const limits = (written.match(/\d+(\.\d+)?/g) ?? []).map(Number).sort((a, b) => a - b);
  const sound =
    limits.length <= 2 &&
    limits.every((limit) => cameraEntrySchema.shape.speedLimit.safeParse(limit).success);
  const [speedLimit = null, seasonalLimit = null] = sound ? limits : [];
  return { speedLimit, seasonalLimit };
}

const KM_IN_PLACE = /,? ?(?:км ?)?(\d{1,4} ?\+ ?\d{1,3})(?: ?км)?/;

function readPlacemark(placemark: Element): CameraEntry | undefined {
  const field = fieldsOf(placemark);
  const written = field('Місце розташування приладу контролю') || textOf('name', placemark).trim();
  const [place = '', ...remarks] = written.split(/\n(?=\s*\()/).map(squeezed);
  return cameraEntrySchema.safeParse({
    ...positionOf(placemark, field('Координати GPS', 'GPS координати')),
    road: tidyRoad(`${field('Індекс дороги')} ${place.replace(KM_IN_PLACE, '')}`),
    km: tidyKm(field('Місце, км') || (KM_IN_PLACE.exec(place)?.[1] ?? '')),
    region: squeezed(field('Регіон', 'Область/місто')).replace(/^м\. ?/, 'м. '),
    direction: squeezed(field('Напрямок спрямування приладу')).replace(/^м\. ?/, 'м. '),
    ...limitsOf(field('Обмеження швидкісного режиму')),
    type: /середн\S* швидк/i.test(DomUtils.textContent(placemark)) ? 'average' : 'fixed',
    note: remarks.join(' '),
  }).data;
}

/** The ministry's camera map, as KML. */
export function readCameraMap(kml: string): Parsed<CameraEntry> {
  if (!kml.trimEnd().endsWith('</kml>')) throw new Error('Відповідь не є мапою KML або обірвана');
  const parsed: Parsed<CameraEntry> = { rows: [], skipped: [] };
  for (const placemark of DomUtils.getElementsByTagName('Placemark', parseDocument(kml, { xmlMode: true }))) {
    const camera = readPlacemark(placemark);
    if (camera) parsed.rows.push(camera);
    else parsed.skipped.push(squeezed(textOf('name', placemark)));
  }
  if (parsed.rows.length <= parsed.skipped.length) {
    throw new Error(`На мапі прочитано камер: ${parsed.rows.length}, не прочитано: ${parsed.skipped.length}`);
  }
  if (!parsed.rows.some(({ direction }) => direction)) throw new Error('Поля мапи мають невідомі назви');
  return parsed;
}
