import type { Act } from '@traffic-law/pack/law';
import { useStrings } from '../../i18n';
import { IconButton } from '../../ui';
import { pinnedActs, togglePin } from './history';
import { strings } from './strings';

export function PinButton({ act }: { act: Act }) {
  const t = useStrings(strings);
  const pinned = pinnedActs.use().includes(act.id);
  return (
    <IconButton
      icon={pinned ? 'star' : 'star-outline'}
      color={pinned ? 'accent' : 'muted'}
      label={pinned ? t.unpin(act.shortName) : t.pin(act.shortName)}
      onPress={() => togglePin(act.id)}
    />
  );
}
