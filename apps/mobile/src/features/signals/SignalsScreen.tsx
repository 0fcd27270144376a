import { formatMoment } from '@traffic-law/core/dates';
import { useState } from 'react';
import { useStrings } from '../../i18n';
import { common } from '../../i18n/common';
import { go } from '../../navigation/go';
import { Button, Empty, IconButton, List, Loading, Notice, Screen, Stack, useLargeText } from '../../ui';
import { useEntries } from './entries';
import { EntryRow } from './EntryRow';
import { flushOutbox } from './outbox';
import { refreshSent } from './sent';
import { strings } from './strings';

export function SignalsScreen() {
  const t = useStrings(strings);
  const { retry } = useStrings(common);
  const { entries, sent } = useEntries();
  const [refreshing, setRefreshing] = useState(false);
  const largeText = useLargeText();
  const write = { label: t.newSignal, onPress: () => go('SignalForm') };

  async function refresh() {
    setRefreshing(true);
    await Promise.all([flushOutbox(), refreshSent()]);
    setRefreshing(false);
  }

  const offline = sent.isError ? (
    <Stack padded>
      <Notice
        tone="warn"
        text={sent.data?.length ? t.stale(formatMoment(sent.dataUpdatedAt)) : t.unreachable}
      >
        <Button label={retry} busy={refreshing} onPress={refresh} />
      </Notice>
    </Stack>
  ) : null;
  const empty =
    !entries || sent.isPending ? (
      <Loading />
    ) : (
      <Empty icon="chatbubbles-outline" title={t.none} text={t.noneHint} />
    );

  return (
    <Screen
      title={t.mySignals}
      scroll={false}
      // At large sizes a button would take a quarter of the screen.
      actions={largeText && <IconButton icon="create-outline" {...write} />}
      footer={
        !largeText && (
          <Stack padded>
            <Button kind="primary" icon="create-outline" {...write} />
          </Stack>
        )
      }
    >
      <List
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EntryRow entry={item} />}
        ListHeaderComponent={offline}
        ListEmptyComponent={offline ? null : empty}
        refreshing={refreshing}
        onRefresh={refresh}
      />
    </Screen>
  );
}
