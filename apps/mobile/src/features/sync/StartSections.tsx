import { useStrings } from '../../i18n';
import { go } from '../../navigation/go';
import { cloud } from '../../platform/cloud';
import { Button, CheckRow, Notice, Section, Stack, Text } from '../../ui';
import { usesICloud } from './remote';
import { startSpace } from './space';
import { strings } from './strings';
import { syncNow } from './syncNow';
import { useSpaceAction } from './useSpaceAction';

/** The ways to sync, for a device that is in no space. */
export function StartSections({ onStarting }: { onStarting: () => void }) {
  const t = useStrings(strings);
  const iCloudOn = usesICloud.use();
  const { busy, fault, run } = useSpaceAction();

  function start() {
    onStarting();
    void run(startSpace);
  }

  return (
    <>
      {cloud && (
        <Section title="iCloud">
          <CheckRow
            title={t.iCloud}
            subtitle={t.iCloudTip}
            checked={iCloudOn}
            onChange={(on) => void usesICloud.set(on).then(() => syncNow())}
          />
        </Section>
      )}
      <Section title={t.byCode}>
        <Stack padded>
          <Text>{cloud ? `${t.byCodeTip} ${t.insteadOfICloud}` : t.byCodeTip}</Text>
          {fault && <Notice tone="bad" text={t.faults[fault]} />}
          <Button kind={cloud ? 'secondary' : 'primary'} label={t.start} busy={busy} onPress={start} />
          <Button label={t.haveCode} onPress={() => go('JoinSync')} />
        </Stack>
      </Section>
    </>
  );
}
