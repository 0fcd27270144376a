import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { push } from './push';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  ...Object.fromEntries(
    [
      'getPermissionsAsync',
      'requestPermissionsAsync',
      'setNotificationChannelAsync',
      'getExpoPushTokenAsync',
      'scheduleNotificationAsync',
      'setNotificationHandler',
      'getLastNotificationResponse',
      'clearLastNotificationResponse',
      'addNotificationReceivedListener',
      'addNotificationResponseReceivedListener',
    ].map((name) => [name, jest.fn()]),
  ),
}));

const allow = (granted) =>
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain: false });

beforeEach(() => jest.clearAllMocks());

test('the channel exists before the question is asked', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls[0]?.[0] === 'signals',
  }));
  expect(await push.ask('Replies')).toBe('granted');
});

test('a token needs both permission and a project', async () => {
  Notifications.getExpoPushTokenAsync.mockImplementation(async ({ projectId }) => ({
    data: `ExponentPushToken[${projectId}]`,
  }));
  allow(true);
  expect(await push.token('Replies')).toBeNull();
  Constants.expoConfig.extra = { eas: { projectId: 'p' } };
  expect(await push.token('Replies')).toBe('ExponentPushToken[p]');
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalled();
  allow(false);
  expect(await push.token('Replies')).toBeNull();
});

test('nothing is shown without permission', async () => {
  for (const granted of [false, true]) {
    allow(granted);
    await push.show({ title: 'Fixed', body: 'Open', subject: String(granted) });
  }
  expect(Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.data)).toEqual([
    { subject: 'true' },
  ]);
});

test('the tap that launched the app is heard, and so are later ones', () => {
  const tap = (subject) => ({ notification: { request: { content: { data: { subject } } } } });
  Notifications.getLastNotificationResponse.mockReturnValue(tap('launch'));
  const onOpen = jest.fn();
  push.listen({ onArrive: jest.fn(), onOpen });
  const [[onTap]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  onTap(tap('later'));
  onTap(tap(undefined));
  expect(onOpen.mock.calls).toEqual([['launch'], ['later']]);
});
