import { readCode } from '@traffic-law/core/sync';
import { useState } from 'react';
import { useStrings } from '../../i18n';
import { goBack } from '../../navigation/go';
import { canScan } from '../../platform/scanner';
import { Button, confirm, Field, Screen, Stack, Text } from '../../ui';
import { ScanSheet } from './ScanSheet';
import { joinSpace } from './space';
import { useSync } from './status';
import { strings } from './strings';
import { useSpaceAction } from './useSpaceAction';

export function JoinScreen() {
  const t = useStrings(strings);
  const [typed, setTyped] = useState('');
  const [slip, setSlip] = useState<string | null>(null);
  const [scanning, setScanning] = useState(false);
  const { busy, fault, run } = useSpaceAction();

  async function join(text: string) {
    const read = readCode(text);
    if ('fault' in read) return setSlip(t.codeFaults[read.fault]);
    setSlip(null);
    // A link can open this screen on a device that is in a space already, whose code would be forgotten.
    const current = useSync.getState().code;
    const leaving = { title: `${t.leave}?`, text: t.leaveTip, action: t.leave };
    if (current && current !== read.code && !(await confirm(leaving))) return;
    if (await run(() => joinSpace(read.code))) goBack();
  }

  function scanned(code: string) {
    setScanning(false);
    setTyped(code);
    void join(code);
  }

  return (
    <Screen title={t.haveCode}>
      <Stack padded gap="l">
        <Text>{t.joinTip}</Text>
        <Field
          label={t.code}
          placeholder="XXXX-XXXX-…"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          keyboardType="ascii-capable"
          enterKeyHint="go"
          value={typed}
          error={slip ?? (fault && (fault === 'gone' ? t.codeFaults.gone : t.faults[fault]))}
          onChangeText={setTyped}
          onSubmitEditing={() => void join(typed)}
        />
        <Button kind="primary" label={t.join} busy={busy} onPress={() => void join(typed)} />
        {canScan && <Button icon="scan-outline" label={t.scan} onPress={() => setScanning(true)} />}
      </Stack>
      {scanning && <ScanSheet onCode={scanned} onClose={() => setScanning(false)} />}
    </Screen>
  );
}
