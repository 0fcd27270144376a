import { useQuery } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRecords } from '../../data/personal';
import { queryClient } from '../../data/queryClient';
import { useLanguage } from '../../i18n';
import { go } from '../../navigation/go';
import { push } from '../../platform/push';
import { announce, permissionQuery, registerForPushes } from './news';
import { flushOutbox, outbox } from './outbox';
import { pollingInterval, refreshSent, sentSignals } from './sent';

const RETRY_MS = 30_000;

function catchUp() {
  void flushOutbox().then(refreshSent);
  void queryClient.invalidateQueries({ queryKey: permissionQuery.queryKey });
}

/** Sends the queue and looks for answers, whichever screen is open. */
export function SignalsBackground() {
  const language = useLanguage();
  const hasQueue = Boolean(useRecords(outbox).data?.length);
  const { data: signals, isError } = useQuery({
    ...sentSignals,
    refetchInterval: ({ state }) => pollingInterval(state.data),
    // A browser tab behind others is where a notification matters.
    refetchIntervalInBackground: true,
  });
  const mayPush = useQuery(permissionQuery).data === 'granted' && Boolean(signals?.length) && !isError;

  useEffect(() => {
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && catchUp()),
      addNetworkStateListener(({ isConnected }) => isConnected && catchUp()),
    ];
    const stopListening = push.listen({
      onArrive: () => void refreshSent(),
      onOpen: (id) => go('Signal', { id }),
    });
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      stopListening();
    };
  }, []);

  useEffect(() => {
    if (!hasQueue) return;
    void flushOutbox();
    const timer = setInterval(flushOutbox, RETRY_MS);
    return () => clearInterval(timer);
  }, [hasQueue]);

  useEffect(() => {
    if (mayPush) registerForPushes(language).catch(() => console.warn('Pushes are not set up this time'));
  }, [mayPush, language]);

  useEffect(() => {
    if (signals) announce(signals, language).catch((error) => console.warn('No notification', error));
  }, [signals, language]);

  return null;
}
