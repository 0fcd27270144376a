import { plainPut, removalOf, type Change, type RecordStore } from '@traffic-law/core/records';

/** It reports what it saw and does not assert, so that the same case runs under jest and inside a browser. */
interface Case {
  title: string;
  run(store: RecordStore, name: string): Promise<unknown>;
  expected: unknown;
}

const row = (collection: string, id: string, group: string, order: number): Change => ({
  put: { collection, id, group, order, value: id },
});
const valuesOf = (rows: { value: unknown }[]) => rows.map(({ value }) => value);
const outcomeOf = (work: Promise<unknown>) =>
  work.then(
    () => 'stored',
    () => 'refused',
  );

const AWKWARD = {
  text: 'сп’яніння \'; DROP TABLE records; -- 🚓 \u0000 "\\',
  nested: [{ none: null }, 1.5, false],
};

export const storeContract: Case[] = [
  {
    title: 'gives back what was put, replaces it and removes it',
    async run(store, name) {
      const read = async () => (await store.get(name, 'ї'))?.value ?? 'none';
      const seen = [await read()];
      for (const change of [plainPut(name, 'ї', AWKWARD), plainPut(name, 'ї', 0), removalOf(name, 'ї')]) {
        await store.write([change]);
        seen.push(await read());
      }
      return seen;
    },
    expected: ['none', AWKWARD, 0, 'none'],
  },
  {
    title: 'lists one collection from the highest down, by group and up to a limit',
    async run(store, name) {
      await store.write([
        row(name, 'a', 'x', 9),
        row(name, 'b', 'x', 1.8e12),
        row(name, 'c', '', 9),
        row(name, 'd', 'xy', -1),
        row(`${name}2`, 'e', 'x', 5),
      ]);
      const options = [
        {},
        { limit: 2 },
        { group: 'x' },
        { group: '' },
        { group: 'x', limit: 1 },
        { limit: 0 },
      ];
      return Promise.all(options.map(async (each) => valuesOf(await store.list(name, each)).join('')));
    },
    expected: ['bcad', 'bc', 'ba', 'c', 'b', ''],
  },
  {
    title: 'stores nothing of a write that fails halfway, and works on',
    async run(store, name) {
      // Neither JSON nor the browser's cloning takes this.
      const unstorable = { count: BigInt(1), call: () => undefined };
      const outcome = await outcomeOf(store.write([plainPut(name, 'a', 1), plainPut(name, 'b', unstorable)]));
      await store.write([plainPut(name, 'c', 3)]);
      return [outcome, valuesOf(await store.list(name))];
    },
    expected: ['refused', [3]],
  },
  {
    title: 'undoes a transaction whose job throws',
    async run(store, name) {
      const work = store.transact(async (records) => {
        await records.write([plainPut(name, 'a', 1)]);
        throw new Error('Changed my mind');
      });
      return [await work.catch((error: Error) => error.message), await store.list(name)];
    },
    expected: ['Changed my mind', []],
  },
  {
    title: 'runs transactions whole and in the order of the calls',
    async run(store, name) {
      await Promise.all([...'abcdef'].map((letter) => append(store, name, letter)));
      return valuesOf(await store.list(name));
    },
    expected: ['abcdef'],
  },
];

export function append(store: RecordStore, collection: string, letter: string): Promise<void> {
  return store.transact(async (records) => {
    const before = (await records.get(collection, 'letters'))?.value ?? '';
    await records.write([plainPut(collection, 'letters', `${before}${letter}`)]);
  });
}
