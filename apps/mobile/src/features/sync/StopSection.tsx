import { useStrings } from '../../i18n';
import { Button, confirm, Notice, Section, Stack } from '../../ui';
import { eraseSpace, leaveSpace } from './space';
import { strings } from './strings';
import { useSpaceAction } from './useSpaceAction';

export function StopSection({ code }: { code: string }) {
  const t = useStrings(strings);
  const { busy, fault, run } = useSpaceAction();

  async function leave() {
    if (await confirm({ title: `${t.leave}?`, text: t.leaveTip, action: t.leave })) await run(leaveSpace);
  }

  async function erase() {
    const question = { title: `${t.erase}?`, text: t.eraseTip, action: t.erase, danger: true };
    if (await confirm(question)) await run(() => eraseSpace(code));
  }

  return (
    <Section title={t.stop}>
      <Stack padded>
        {fault && <Notice tone="bad" text={t.faults[fault]} />}
        <Button label={t.leave} disabled={busy} onPress={leave} />
        <Button kind="danger" label={t.erase} busy={busy} onPress={erase} />
      </Stack>
    </Section>
  );
}
