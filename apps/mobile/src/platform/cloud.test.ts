import { accountListeners, files, nativeCloud, signalListeners } from './testing/nativeCloud';
import { cloudTransport } from '@traffic-law/core/sync';
import { Platform } from 'react-native';
import { cloud } from './cloud';

const settled = () => new Promise(setImmediate);

if (Platform.OS === 'android') {
  test('Android has no cloud account to use, and syncs through the server', () => expect(cloud).toBeNull());
} else {
  test('a device writes its file outside the folder that Files shows, signals it, and another finds it', async () => {
    await cloudTransport(cloud.files, 'a', cloud.announce).push([], '{}');
    await settled();
    expect([...files.keys()]).toEqual(['app_data/device-a.json']);
    expect(nativeCloud.kvSetItem).toHaveBeenCalledWith('changed', expect.stringMatching(/^\d+$/));

    const { cursor, fault } = await cloudTransport(cloud.files, 'b', cloud.announce).pull(null);
    expect([Object.keys(JSON.parse(cursor)), fault]).toEqual([['device-a.json'], undefined]);
  });

  test('a file that iCloud has not downloaded yet is asked for, and waited for', async () => {
    files.set('app_data/.device-c.json.icloud', '');
    expect(await cloudTransport(cloud.files, 'b', cloud.announce).pull(null)).toMatchObject({
      fault: 'downloading',
    });
    expect(nativeCloud.triggerSync).toHaveBeenCalledWith('/.device-c.json.icloud', 'app_data');
  });

  test('is unavailable when the user is signed out', async () => {
    nativeCloud.isCloudAvailable.mockResolvedValueOnce(false);
    expect([await cloud.isAvailable(), await cloud.isAvailable()]).toEqual([false, true]);
  });

  test('hears the account and other devices, until told to stop', async () => {
    const listener = jest.fn();
    const stop = cloud.watch(listener);
    await settled();
    listener.mockClear();
    accountListeners.forEach((tell) => tell({ available: false }));
    signalListeners.forEach((tell) => tell({ reason: 'server_change', changedKeys: ['changed'] }));
    expect(listener).toHaveBeenCalledTimes(2);
    stop();
    expect([accountListeners.size, signalListeners.size]).toEqual([0, 0]);
  });
}
