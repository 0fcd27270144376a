import { listen } from '../../../testing/loopback.ts';

/** Invented replies in the sources' markup. */
export function guardOption({
  name = 'Ягодин - Дорогуськ',
  country = 'poland',
  type = 'car',
  at = '2026-07-01 12:00:00',
  state = 'відкритий',
  colour = 'green',
  cars = '30',
  rate = '20',
  lorries = '700',
} = {}): string {
  const busy = `Кількість легкових авто перед ППр: ${cars} <br> Швидкість оформлення легкових авто: ${rate} авто/год <br> Кількість вантажних авто перед ППр: ${lorries}`;
  return `<option data-country="${country}" data-created_at="${at}" data-color="${colour}" data-type='${type}'
    data-state_of_busy="${busy}" data-state="${state}" value="${name}">${name}</option>`;
}

export const guardPage = (...options: string[]): string =>
  `<!doctype html><select id="by_name"><option value="">Оберіть</option>${options.join('')}</select>`;

export const eQueueReply = (...queues: object[]): string =>
  JSON.stringify({
    data: queues.map((queue) => ({
      title: 'Ягодин – Дорогуськ (для великих вантажівок)',
      country_id: 133,
      is_paused: false,
      wait_time: 7200,
      vehicle_in_active_queues_counts: 12,
      ...queue,
    })),
  });

function placemark(name: string, point: string | null, fields: Record<string, string>): string {
  const data = Object.entries(fields).map(
    ([field, value]) => `<Data name="${field}"><value>${value}</value></Data>`,
  );
  const geometry = point ? `<Point><coordinates>\n ${point},0\n</coordinates></Point>` : '';
  return `<Placemark><name>${name}</name><ExtendedData>${data.join('')}</ExtendedData>${geometry}</Placemark>`;
}

export const camera2023 = (name: string, point: string | null, fields: Record<string, string> = {}): string =>
  placemark(name, point, {
    Регіон: 'м.Вигаданськ',
    'Напрямок спрямування приладу': 'центр',
    'Обмеження швидкісного режиму': '50',
    ...fields,
  });

export const camera2026 = (place: string, point: string, direction = 'центр'): string =>
  placemark('1', point, {
    'Область/місто': 'м. Вигаданськ',
    'Назва та серійний № ПК': 'Прилад 001',
    'Місце розташування приладу контролю': place,
    'Напрямок спрямування приладу': direction,
  });

export const cameraMap = (...placemarks: string[]): string =>
  `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>${placemarks.join('')}</Document></kml>\n`;

/** Stands in for all three sources. A reply is a body, or a status that comes with an HTML page. */
export async function mockSources() {
  const replies: Record<string, string | number> = { border: 503, echerha: 403, cameras: 503 };
  const requests: { source: string; key: unknown }[] = [];
  const { url, close } = await listen((request, response) => {
    const source = request.url?.slice(1) ?? '';
    const reply = replies[source] ?? 404;
    requests.push({ source, key: request.headers['x-key'] });
    if (typeof reply === 'number') response.writeHead(reply).end('<html>Refused</html>');
    else response.end(reply);
  });
  const env = { BORDER_URL: `${url}/border`, ECHERHA_URL: `${url}/echerha`, CAMERAS_URL: `${url}/cameras` };
  return { replies, requests, env, close };
}
