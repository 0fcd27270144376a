import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Signal } from '@traffic-law/api/signals';
import { useEffect } from 'react';
import { useStrings } from '../../i18n';
import { push } from '../../platform/push';
import { Button, Section, Stack, Text } from '../../ui';
import { markRead, permissionQuery } from './news';
import { StatusLine } from './StatusLine';
import { strings } from './strings';

function Awaiting() {
  const t = useStrings(strings);
  const permission = useQuery(permissionQuery);
  const ask = () => push.ask(t.channel).finally(permission.refetch);
  return (
    <Stack padded>
      <Text color="muted">{t.awaiting}</Text>
      {permission.data === 'unasked' && (
        <Button icon="notifications-outline" label={t.notify} onPress={ask} />
      )}
    </Stack>
  );
}

/** The team's side of the thread. It counts as read while it is the screen in sight. */
export function Replies({ signal }: { signal: Signal }) {
  const t = useStrings(strings);
  const inSight = useIsFocused();
  useEffect(() => {
    if (inSight) markRead(signal);
  }, [inSight, signal]);

  return (
    <Section title={t.team}>
      {signal.thread.length === 0 && <Awaiting />}
      {signal.thread.map(({ at, status, reply }) => (
        <Stack key={at} padded gap="xs">
          <StatusLine status={status} at={at} />
          {reply ? (
            <Text variant="law" selectable>
              {reply}
            </Text>
          ) : null}
        </Stack>
      ))}
    </Section>
  );
}
