import type { Push, PushPermission } from './push.types';

const PERMISSIONS: Record<NotificationPermission, PushPermission> = {
  granted: 'granted',
  denied: 'denied',
  default: 'unasked',
};

// Safari on a phone has no notifications until the page is installed.
const isSupported = typeof Notification !== 'undefined';
const openers = new Set<(subject: string) => void>();

/** A page gets no pushes: it shows a notification itself, while it is open. */
export const push: Push = {
  permission: async () => (isSupported ? PERMISSIONS[Notification.permission] : 'denied'),
  ask: async () => (isSupported ? PERMISSIONS[await Notification.requestPermission()] : 'denied'),
  token: async () => null,

  async show({ title, body, subject }) {
    if ((await push.permission()) !== 'granted') return;
    // With one tag, several open tabs show one notification between them.
    const options = { body, tag: subject };
    try {
      const notification = new Notification(title, options);
      notification.onclick = () => {
        window.focus();
        notification.close();
        openers.forEach((open) => open(subject));
      };
    } catch {
      // Chrome on Android lets only a service worker show one.
      await (await navigator.serviceWorker.getRegistration())?.showNotification(title, options);
    }
  },

  listen({ onOpen }) {
    openers.add(onOpen);
    return () => void openers.delete(onOpen);
  },
};
