import { useState } from 'react';
import { useStrings } from '../../i18n';
import { Button, Notice, Screen, Stack, Text } from '../../ui';
import { CodeSection } from './CodeSection';
import { StartSections } from './StartSections';
import { useSync } from './status';
import { StopSection } from './StopSection';
import { strings } from './strings';
import { syncNow } from './syncNow';
import { useStatusWords } from './useStatusWords';

export function SyncScreen() {
  const t = useStrings(strings);
  const { code, status } = useSync();
  const { headline, cause } = useStatusWords();
  const [justStarted, setJustStarted] = useState(false);
  return (
    <Screen title={t.sync}>
      <Stack padded>
        <Text variant="title" role="status">
          {headline}
        </Text>
        {cause ? <Notice tone="warn" text={cause} /> : <Text color="muted">{t.what}</Text>}
        {status.state !== 'local' && (
          <Button
            icon="sync-outline"
            label={t.syncNow}
            busy={status.state === 'syncing'}
            onPress={() => void syncNow()}
          />
        )}
      </Stack>
      {code === null && <StartSections onStarting={() => setJustStarted(true)} />}
      {code ? (
        <>
          <CodeSection code={code} shownAtFirst={justStarted} />
          <StopSection code={code} />
        </>
      ) : null}
    </Screen>
  );
}
