import { AppState, Platform } from 'react-native';
import { CloudKVStorage, CloudStorage } from 'react-native-cloud-storage';
import { createDevice, notes as kind } from '../../../../../testing/personal/device';
import { cloudTransport, synchronise } from '@traffic-law/core/sync';
import { declareCatalogue, defineCollection } from '../../data/personal';
import { usesICloud } from './remote';
import { keepInSync } from './schedule';
import { useSync } from './status';

jest.mock('expo-sqlite', () => require('../../../../../testing/personal/phoneModules').expoSqlite);
jest.mock('expo-crypto', () => require('../../../../../testing/personal/phoneModules').expoCrypto);
jest.mock('expo-secure-store', () => require('../../../../../testing/personal/phoneModules').expoSecureStore);
jest.mock('react-native-cloud-storage', () => {
  const account = require('../../../../../testing/personal/fakeICloud').createFakeICloud();
  const folder = account.connect();
  const instance = { subscribeToCloudAvailability: jest.fn(), unsubscribeFromCloudAvailability: jest.fn() };
  return {
    CloudStorage: {
      ...folder.files,
      isCloudAvailable: async () => folder.state.signedIn,
      getDefaultInstance: () => instance,
      fake: { account, folder },
    },
    CloudKVStorage: {
      setItem: jest.fn(async () => undefined),
      subscribeToExternalChanges: jest.fn(),
      unsubscribeFromExternalChanges: jest.fn(),
    },
  };
});

const notes = defineCollection(kind);
declareCatalogue(() => ({ collections: [notes], settings: {} }));
const { account, folder } = CloudStorage.fake;
const state = () => useSync.getState().status.state;
const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function moveTo(appState) {
  AppState.currentState = appState;
  AppState.addEventListener.mock.lastCall[1](appState);
  await wait();
}

let stop;
beforeEach(async () => {
  jest.useFakeTimers();
  folder.state.signedIn = false;
  stop = keepInSync();
  await wait();
});
afterEach(() => stop());

async function signIn() {
  folder.state.signedIn = true;
  await moveTo('active');
}

test('is local with no account; on coming to the front an iPhone tries iCloud again, and Android never does', async () => {
  expect(state()).toBe('local');
  await signIn();
  expect(state()).toBe(Platform.OS === 'ios' ? 'synced' : 'local');
});

if (Platform.OS === 'ios') {
  test('typing is sent once, after a pause or on leaving the app', async () => {
    await signIn();
    CloudKVStorage.setItem.mockClear();
    for (const text of ['н', 'но', 'нова']) {
      await notes.put({ id: 'n', text });
      await wait(600);
    }
    await wait(600);
    expect(CloudKVStorage.setItem).toHaveBeenCalledTimes(1);
    await notes.put({ id: 'n', text: 'остання' });
    await moveTo('background');
    expect(CloudKVStorage.setItem).toHaveBeenCalledTimes(2);
  });

  test('another device’s signal brings its note', async () => {
    await signIn();
    const [tablet, itsFolder] = [createDevice(), account.connect()];
    await tablet.put('m', 'з планшета');
    await synchronise(tablet.replica, cloudTransport(itsFolder.files, 'tablet', itsFolder.exchange));
    for (const expected of ['failed', 'synced']) {
      folder.exchange();
      CloudKVStorage.subscribeToExternalChanges.mock.lastCall[0]({
        reason: 'server_change',
        changedKeys: ['changed'],
      });
      await wait();
      expect(state()).toBe(expected);
    }
    expect(await notes.get('m')).toEqual({ id: 'm', text: 'з планшета' });
  });

  test('stays local when iCloud is turned off in the app', async () => {
    await usesICloud.set(false);
    await signIn();
    expect(state()).toBe('local');
  });
}
