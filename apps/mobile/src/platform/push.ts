import { NOTIFICATION_CHANNEL } from '@traffic-law/api/signals';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import type { Push, PushPermission } from './push.types';

const toPermission = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission =>
  granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';

const ensureChannel = (name: string) =>
  Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export const push: Push = {
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async ask(name) {
    // Android 13 shows its question only once the app has a channel.
    await ensureChannel(name);
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async token(channelName) {
    if ((await push.permission()) !== 'granted') return null;
    // Older Androids grant permission unasked, and drop a push for a channel that does not exist.
    await ensureChannel(channelName);
    const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
    return projectId ? (await Notifications.getExpoPushTokenAsync({ projectId })).data : null;
  },

  async show({ subject, ...words }) {
    if ((await push.permission()) !== 'granted') return;
    await Notifications.scheduleNotificationAsync({
      content: { ...words, data: { subject } },
      trigger: { channelId: NOTIFICATION_CHANNEL },
    });
  },

  listen({ onArrive, onOpen }) {
    function open(response: Notifications.NotificationResponse | null) {
      const subject = response?.notification.request.content.data?.subject;
      if (typeof subject !== 'string') return;
      Notifications.clearLastNotificationResponse();
      onOpen(subject);
    }
    // Without a handler, a notification that arrives while the app is open is not shown.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    // The tap that launched the app came before any listener.
    open(Notifications.getLastNotificationResponse());
    const subscriptions = [
      Notifications.addNotificationReceivedListener(onArrive),
      Notifications.addNotificationResponseReceivedListener(open),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
