import { secrets } from './secrets';

const mockKeychain = new Map();

// Only the native half is replaced, so the library's own checks of names and values run.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device',
  setValueWithKeyAsync: async (value, key, options) => void mockKeychain.set(key, { value, ...options }),
  getValueWithKeyAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  deleteValueWithKeyAsync: async (key) => void mockKeychain.delete(key),
}));

test('a secret is kept for this device alone, until it is removed', async () => {
  expect(await secrets.get('sync-code')).toBeNull();
  await secrets.set('sync-code', 'abc');
  expect(await secrets.get('sync-code')).toBe('abc');
  expect(mockKeychain.get('sync-code').keychainAccessible).toBe('this device');
  await secrets.remove('sync-code');
  expect(await secrets.get('sync-code')).toBeNull();
});

test('a name that the keychain cannot hold is refused', () =>
  expect(secrets.set('sync:code', 'abc')).rejects.toThrow('Invalid key'));
