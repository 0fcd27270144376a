import { eQueueReply, guardOption, guardPage } from '../testing/sources.ts';
import { readEQueue } from './readEQueue.ts';
import { readGuardPage } from './readGuardPage.ts';

const read = (option) => readGuardPage(guardPage(guardOption(option))).rows[0];

describe('the Border Guard’s page', () => {
  test.each([
    [{}, { id: 'yahodyn', neighbour: 'PL', cars: 30, carsPerHour: 20, lorries: 700, closed: false }],
    [{ cars: 'Пропуск легкових зараз не здійснюється' }, { cars: null, carsBarred: true }],
    [{ cars: 'уточнюється з 10 години' }, { cars: null, carsBarred: false }],
    [
      { cars: '', rate: '' },
      { cars: null, carsPerHour: null, lorries: 700 },
    ],
    [{ lorries: '1 200' }, { lorries: 1200 }],
    [{ cars: '0' }, { cars: 0 }],
    [{ cars: '0', colour: 'grey' }, { cars: null }],
    [{ state: 'закритий' }, { closed: true }],
    [{ type: '["car","foot"]' }, { id: 'yahodyn' }],
    [{ at: '2026-07-01 12:00:00' }, { countedAt: '2026-07-01T09:00:00.000Z' }],
    [{ at: '2026-01-15 00:30:00' }, { countedAt: '2026-01-14T22:30:00.000Z' }],
    [
      { name: 'Нове - Вигадане', country: 'hungary' },
      { id: 'nove', name: 'Нове – Вигадане', neighbour: 'HU' },
    ],
  ])('%j gives %j', (option, expected) => expect(read(option)).toMatchObject(expected));

  test('leaves out railways and other borders, and names the rows whose time is unusable', () => {
    const { rows, skipped } = readGuardPage(
      guardPage(
        guardOption(),
        guardOption({ name: 'Вокзал', type: 'train' }),
        guardOption({ name: 'Далеке', country: 'belarus' }),
        guardOption({ name: 'Без часу', at: '' }),
        guardOption({ name: 'Завчасне', at: '2999-01-01 00:00:00' }),
      ),
    );
    expect(rows.map(({ id }) => id)).toEqual(['yahodyn']);
    expect(skipped).toEqual(['Без часу', 'Завчасне']);
  });
});

describe('єЧерга', () => {
  test('gathers a crossing’s queues, with waits in minutes', () => {
    const { rows } = readEQueue(
      eQueueReply(
        {},
        { title: 'Ягодин - Дорогуськ. Квіти (до 3 тонн)', is_paused: true, wait_time: 0 },
        { title: 'Чоп (Тиса) – Захонь (для порожніх)', country_id: 167, wait_time: undefined },
      ),
    );
    expect(rows.map(({ id, queues }) => [id, queues])).toEqual([
      [
        'yahodyn',
        [
          { title: 'для великих вантажівок', vehicles: 12, waitMinutes: 120, paused: false },
          { title: 'Квіти (до 3 тонн)', vehicles: 12, waitMinutes: null, paused: true },
        ],
      ],
      ['chop-tysa', [{ title: 'для порожніх', vehicles: 12, waitMinutes: null, paused: false }]],
    ]);
  });

  test.each(['', '<html>', '{"data":[]}', '{"data":[{"id":1}]}'])('refuses %j', (reply) =>
    expect(() => readEQueue(reply)).toThrow(/черг/),
  );
});
