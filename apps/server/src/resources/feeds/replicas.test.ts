import { feedEndpoints } from '@traffic-law/api/feeds';
import { describeWith } from '../../../../../testing/describeWith.ts';
import { startMongod } from '../../testing/daemons.ts';
import { startFeedServer } from './testing/feedServer.ts';
import { camera2023, cameraMap } from './testing/sources.ts';

describeWith(['mongod'], 'two replicas on MongoDB', ({ mongod }) => {
  test('share a reading, and lose none of the corrections made at once', async () => {
    const database = await startMongod(mongod);
    const replicas = [await startFeedServer(database.env), await startFeedServer(database.env)];
    try {
      const limits = [40, 60, 70, 80, 90, 110];
      await replicas[0].read(
        'cameras',
        cameraMap(...limits.map((_, n) => camera2023(`Міст ${n}`, `30.${n},50.4`))),
      );
      const staff = await Promise.all(replicas.map((replica) => replica.staffApi()));
      await Promise.all(
        (await replicas[1].cameras()).map(({ id }, n) =>
          staff[n % 2].call(feedEndpoints('cameras').correct, { id, values: { speedLimit: limits[n] } }),
        ),
      );
      expect((await replicas[0].cameras()).map(({ speedLimit }) => speedLimit)).toEqual(limits);
    } finally {
      await Promise.all(replicas.map((replica) => replica.close()));
      await database.stop();
    }
  }, 60_000);
});
