import { useQuery } from '@tanstack/react-query';
import { announcementOf, savePushToken, type Signal } from '@traffic-law/api/signals';
import { api } from '../../data/api';
import { definePreference, type Preference } from '../../data/personal';
import type { Language } from '../../i18n';
import { push } from '../../platform/push';
import { knownDeviceId } from './deviceId';
import { sentSignals } from './sent';
import { strings } from './strings';

/** For each signal, the `updatedAt` that has been dealt with. */
type Marks = Record<string, string>;

const read = definePreference<Marks>('signalsRead', {});
const announced = definePreference<Marks>('signalsAnnounced', {});
const serverPushes = definePreference('signalsPushed', false);

const isNews = (marks: Marks) => (signal: Signal) =>
  signal.thread.length > 0 && marks[signal.id] !== signal.updatedAt;

const addMarks = (marks: Preference<Marks>, signals: readonly Signal[]) =>
  marks.set({ ...marks.get(), ...Object.fromEntries(signals.map(({ id, updatedAt }) => [id, updatedAt])) });

export const useIsUnread = (): ((signal: Signal) => boolean) => isNews(read.use());

/** Comes from the list itself, so the badge needs no push and no permission. */
export function useUnreadSignals(): number {
  const isUnread = useIsUnread();
  const { data = [] } = useQuery({ ...sentSignals, enabled: false });
  return data.filter(isUnread).length;
}

export function markRead(signal: Signal): void {
  if (isNews(read.get())(signal)) void addMarks(read, [signal]);
}

/** Shows each answer's notification once, unless the server's push does. */
export async function announce(signals: readonly Signal[], language: Language): Promise<void> {
  const news = signals.filter(isNews(announced.get())).filter(isNews(read.get()));
  if (news.length === 0) return;
  await addMarks(announced, news);
  if (serverPushes.get()) return;
  for (const { id, status } of news) {
    const words = announcementOf(status, language);
    if (words) await push.show({ ...words, subject: id });
  }
}

/** Repeated at each launch: a token can change, and the server drops one that was reported dead. */
export async function registerForPushes(language: Language): Promise<void> {
  const [deviceId, token] = [await knownDeviceId(), await push.token(strings[language].channel)];
  if (deviceId && token) await api.call(savePushToken, { deviceId, token, language });
  await serverPushes.set(Boolean(deviceId && token));
}

export const permissionQuery = { queryKey: ['push-permission'], queryFn: push.permission };
