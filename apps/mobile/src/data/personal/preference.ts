import { plainPut, PREFERENCES } from '@traffic-law/core/records';
import { create } from 'zustand';
import { recordStore } from '../../platform/recordStore';
import { reported, store } from './store';

const useValues = create<Record<string, unknown>>(() => ({}));

export async function loadPreferences(): Promise<void> {
  const records = await recordStore.list(PREFERENCES);
  useValues.setState(Object.fromEntries(records.map(({ id, value }) => [id, value])), true);
}

recordStore.onOutsideChange((collections) => {
  if (collections.includes(PREFERENCES)) void loadPreferences();
});

/** One small value of this device, read without waiting: all are loaded before the first screen. */
export interface Preference<T> {
  use(): T;
  get(): T;
  /** Resolves to false if it could not be stored, which the user has then been told. */
  set(value: T): Promise<boolean>;
}

export function definePreference<T>(id: string, fallback: T): Preference<T> {
  const read = (values: Record<string, unknown>) => (id in values ? (values[id] as T) : fallback);
  const usePreference = () => useValues(read);
  return {
    use: usePreference,
    get: () => read(useValues.getState()),
    set(value) {
      useValues.setState({ [id]: value });
      return reported(store.write([plainPut(PREFERENCES, id, value)]));
    },
  };
}
