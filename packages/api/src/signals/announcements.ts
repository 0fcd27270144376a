import type { SignalStatus } from './signal.ts';

export const NOTIFICATION_CHANNEL = 'signals';

// Neither text is quoted: a notification shows on a locked screen, and passes through other companies' servers.
const WORDING = {
  uk: {
    answered: 'Команда відповіла на ваш сигнал',
    fixed: 'За вашим сигналом внесено виправлення',
    body: 'Відкрийте, щоб прочитати.',
  },
  en: {
    answered: 'The team has answered your signal',
    fixed: 'What you reported is fixed',
    body: 'Open to read more.',
  },
};

export const isAnnounced = (status: SignalStatus): status is 'answered' | 'fixed' =>
  status === 'answered' || status === 'fixed';

/** The notification for a status that has one, whether the server pushes it or the app shows it. */
export function announcementOf(
  status: SignalStatus,
  language: keyof typeof WORDING,
): { title: string; body: string } | null {
  return isAnnounced(status) ? { title: WORDING[language][status], body: WORDING[language].body } : null;
}
