import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { isMetered, onNetworkChange } from './metered';

jest.mock('expo-network', () => ({
  NetworkStateType: jest.requireActual('expo-network').NetworkStateType,
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

test.each([
  ['WIFI', false],
  ['ETHERNET', false],
  ['CELLULAR', true],
  ['VPN', true],
  ['UNKNOWN', true],
  [undefined, true],
])('a network of type %s is metered: %s', async (type, metered) => {
  getNetworkStateAsync.mockResolvedValue({ type });
  expect(await isMetered()).toBe(metered);
});

test('tells of changes until told to stop', () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  addNetworkStateListener.mockReturnValue({ remove });
  const stop = onNetworkChange(listener);
  addNetworkStateListener.mock.lastCall[0]({ type: 'WIFI' });
  stop();
  expect([listener.mock.calls.length, remove.mock.calls.length]).toEqual([1, 1]);
});
