import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { locate } from './location';
import { LOCATION_TIMEOUT_MS } from './location.types';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers().resetAllMocks();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

test('gives the position', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 50.4, longitude: 30.5, altitude: 120 } });
  expect(await locate()).toEqual({ lat: 50.4, lon: 30.5 });
});

test('does not look for one after a refusal', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await locate()).toBe('denied');
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('is unavailable when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await locate()).toBe('unavailable');
});

test('gives up on a fix that never comes', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const located = locate();
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
  expect(await located).toBe('unavailable');
});
