import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { describeWith } from '../../../../../testing/describeWith.ts';
import { startFeedServer } from './testing/feedServer.ts';
import { guardOption, guardPage } from './testing/sources.ts';

describeWith(['corpus'], 'the corpus’s samples', ({ corpus }) => {
  let server;
  beforeAll(async () => {
    server = await startFeedServer({ CORPUS_DIR: corpus });
  });
  afterAll(() => server.close());

  test('every camera is read, dated to its month', async () => {
    const cameras = await server.cameras();
    expect(new Set(cameras.map(({ id }) => id)).size).toBe(167);
    for (const camera of cameras) {
      expect(camera).toMatchObject({ updatedAt: '2023-08-01T00:00:00.000Z', monthOnly: true });
      expect(camera.speedLimit).toBeGreaterThanOrEqual(50);
      expect(camera.road).not.toMatch(/^[A-Z]|\n/);
      expect(camera.km !== null).toBe(/^[МНРТ]-\d/.test(camera.road));
    }
  });

  test('each counted crossing agrees with the log’s own figures and UTC time', async () => {
    const log = parse(readFileSync(`${corpus}/feeds/border/dpsu-log-2026-08-21.csv`), { columns: true });
    const latest = new Map(
      log
        .sort((a, b) => a.source_updated_utc.localeCompare(b.source_updated_utc))
        .map((row) => [row.crossing_id, row]),
    );
    const expected = [...latest.values()].map((row) => [
      row.source_updated_utc.replace('Z', '.000Z'),
      row.cars_waiting,
      row.trucks_waiting,
    ]);
    const counted = (await server.border()).filter(({ countedAt }) => countedAt);
    expect(
      counted.map((point) => [point.updatedAt, String(point.cars ?? ''), String(point.lorries)]).sort(),
    ).toEqual(expected.sort());
  });

  test('єЧерга’s queues join the same crossings', async () => {
    const points = await server.border();
    expect(points).toHaveLength(30);
    expect(points.flatMap(({ eQueue }) => eQueue?.queues ?? [])).toHaveLength(43);
    expect(points.find(({ id }) => id === 'reni')).toMatchObject({
      updatedAt: '2025-10-01T00:00:00.000Z',
      monthOnly: true,
    });
  });

  test('a restart does not put a sample over a reading', async () => {
    await server.read('border', guardPage(guardOption({ at: '2026-09-01 12:00:00' })));
    const replica = await startFeedServer({ CORPUS_DIR: corpus, DATA_DIR: server.dataDir });
    const points = await replica.border();
    await replica.close();
    expect(points.find(({ id }) => id === 'yahodyn').lorries).toBe(700);
  });
});
