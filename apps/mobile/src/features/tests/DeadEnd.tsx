import { useStrings } from '../../i18n';
import { go } from '../../navigation/go';
import { Button, Empty, type IconName } from '../../ui';
import { shared } from './strings';

/** A screen with nothing to show, and the way back to the banks. */
export function DeadEnd(props: { icon?: IconName; title: string; text?: string }) {
  const s = useStrings(shared);
  return (
    <Empty icon="help-circle-outline" {...props}>
      <Button label={s.toTests} onPress={() => go('Tests')} />
    </Empty>
  );
}
