import { usePack } from '../../data/pack';
import { useStrings } from '../../i18n';
import { go } from '../../navigation/go';
import { Button, Inline, Notice } from '../../ui';
import { changesSeen } from './seen';
import { strings } from './strings';
import { UpdateProgress } from './UpdateProgress';

export function UpdateNotice() {
  const t = useStrings(strings);
  const { changes } = usePack();
  const seen = changesSeen.use();
  return (
    <>
      <UpdateProgress />
      {changes && changes.provisions > 0 && changes.publishedAt !== seen && (
        <Notice tone="good" title={t.updated} text={t.summary(changes.provisions, changes.fines)}>
          <Inline>
            <Button label={t.whatChanged} onPress={() => go('Changes')} />
            <Button
              kind="plain"
              label={t.dismiss}
              onPress={() => void changesSeen.set(changes.publishedAt)}
            />
          </Inline>
        </Notice>
      )}
    </>
  );
}
