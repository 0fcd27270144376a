import { formatMoment } from '@traffic-law/core/dates';
import { useStrings } from '../../i18n';
import { common } from '../../i18n/common';
import { goBack } from '../../navigation/go';
import { Button, confirm, copyText, Inline, Notice, Stack } from '../../ui';
import { outbox, retryNow, type QueuedSignal } from './outbox';
import { strings } from './strings';

/** Why a signal is still on the device, and what can be done about it. */
export function Unsent({ signal: { id, text, obstacle, notBefore = 0 } }: { signal: QueuedSignal }) {
  const t = useStrings(strings);
  const words = useStrings(common);
  if (!obstacle) return null;

  async function discard() {
    const agreed = await confirm({ title: t.discardTitle, action: words.delete, danger: true });
    if (agreed && (await outbox.remove(id))) goBack();
  }

  return (
    <Stack padded>
      <Notice
        tone={obstacle === 'refused' ? 'bad' : 'warn'}
        text={t.obstacles[obstacle](formatMoment(notBefore))}
      />
      <Inline>
        <Button label={words.retry} onPress={() => void retryNow(id)} />
        {obstacle === 'refused' && <Button label={words.copy} onPress={() => void copyText(text)} />}
        <Button kind="plain" label={t.discard} onPress={discard} />
      </Inline>
    </Stack>
  );
}
