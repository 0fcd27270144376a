import { camera2023, camera2026, cameraMap } from '../testing/sources.ts';
import { withIds } from './cameraIds.ts';
import { readCameraMap } from './readCameraMap.ts';

const read = (...placemarks) => readCameraMap(cameraMap(...placemarks)).rows;
const LIMIT = 'Обмеження швидкісного режиму';

test.each([
  [
    camera2023(' Схід-Захід ', '30.5,50.4', {
      'Індекс дороги': 'M 6 ',
      'Місце, км': '465 + 48',
      [LIMIT]: '90км/год',
    }),
    {
      lat: 50.4,
      lon: 30.5,
      road: 'М-06 Схід-Захід',
      km: '465+048',
      region: 'м. Вигаданськ',
      speedLimit: 90,
      type: 'fixed',
    },
  ],
  [
    camera2023('вул. Літня, 4 \n(лише влітку)', '30.5,50.4', { [LIMIT]: '50\n80' }),
    { road: 'вул. Літня, 4', speedLimit: 50, seasonalLimit: 80, note: '(лише влітку)' },
  ],
  [camera2023('вул. Тиха', null, { 'Координати GPS': '50,75 25,35' }), { lat: 50.75, lon: 25.35 }],
  [camera2023('вул. Тиха', '30.5,50.4', { [LIMIT]: '50.0' }), { speedLimit: 50, seasonalLimit: null }],
  [camera2023('вул. Тиха', '30.5,50.4', { [LIMIT]: '0' }), { speedLimit: null }],
  [camera2023('Міст, контроль середньої швидкості', '30.5,50.4'), { type: 'average' }],
  [
    camera2026('вул. Нова, 7', '30.5,50.4'),
    { road: 'вул. Нова, 7', km: null, direction: 'центр', speedLimit: null },
  ],
  [camera2026('H-9 Схід-Захід, км 12 + 300', '30.5,50.4'), { road: 'Н-09 Схід-Захід', km: '12+300' }],
])('reads placemark %#', (placemark, expected) => expect(read(placemark)).toMatchObject([expected]));

test('names a camera that has no place in Ukraine', () => {
  const sound = camera2023('вул. Тиха', '30.5,50.4');
  expect(readCameraMap(cameraMap(sound, sound, camera2023('Навпаки', '50.4,30.5'))).skipped).toEqual([
    'Навпаки',
  ]);
});

test('a camera keeps its id across layouts, small moves and new neighbours', () => {
  const before = withIds(read(camera2023('А', '30.5,50.4')), []);
  const after = withIds(
    read(
      camera2026('Назустріч', '30.5,50.4', 'околиця'),
      camera2026('Поруч', '30.5004,50.4'),
      camera2026('Та сама', '30.50002,50.4'),
      camera2026('Двійник', '30.50002,50.4'),
    ),
    before,
  );
  expect(after.find(({ id }) => id === before[0].id).road).toBe('Та сама');
  expect(new Set(after.map(({ id }) => id)).size).toBe(4);
  expect(withIds(after, after)).toEqual(after);
});
