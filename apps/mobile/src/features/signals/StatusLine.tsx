import { formatMoment } from '@traffic-law/core/dates';
import { useStrings } from '../../i18n';
import { Icon, Inline, Text, type ColorName, type IconName } from '../../ui';
import type { EntryStatus } from './entries';
import { strings } from './strings';

const LOOKS: Record<EntryStatus, [IconName, ColorName]> = {
  sending: ['paper-plane-outline', 'muted'],
  queued: ['time-outline', 'warn'],
  refused: ['alert-circle-outline', 'bad'],
  new: ['checkmark-outline', 'muted'],
  answered: ['chatbubble-outline', 'accent'],
  fixed: ['checkmark-done-outline', 'good'],
  rejected: ['close-outline', 'muted'],
};

export function StatusLine({ status, at }: { status: EntryStatus; at: string }) {
  const t = useStrings(strings);
  const [icon, color] = LOOKS[status];
  return (
    <Inline style={{ justifyContent: 'space-between', rowGap: 0 }}>
      <Inline gap="xs" style={{ flexWrap: 'nowrap', maxWidth: '100%' }}>
        <Icon name={icon} color={color} size={18} />
        <Text variant="label" color={color}>
          {t.statuses[status]}
        </Text>
      </Inline>
      <Text variant="caption" color="muted">
        {formatMoment(Date.parse(at))}
      </Text>
    </Inline>
  );
}
