import { formatClock, timeLeft, type ExamActor } from '@traffic-law/core/exam';
import { useSelector } from '@xstate/react';
import { useStrings } from '../../../i18n';
import { Icon, Inline, space, Text } from '../../../ui';
import { strings } from './strings';

const LAST_MINUTE_MS = 60_000;

/** The only part of the screen that is drawn again each second. */
export function Clock({ actor }: { actor: ExamActor }) {
  const t = useStrings(strings);
  const left = useSelector(actor, ({ context }) => timeLeft(context.exam));
  const color = left <= LAST_MINUTE_MS ? 'bad' : 'ink';
  return (
    <Inline
      gap="xs"
      role="timer"
      aria-label={`${t.timeLeft} ${formatClock(left)}`}
      accessible
      style={{ paddingRight: space.m }}
    >
      <Icon name={color === 'bad' ? 'alarm' : 'timer-outline'} color={color} size={18} />
      <Text variant="label" color={color} maxScale={1.5} style={{ fontVariant: ['tabular-nums'] }}>
        {formatClock(left)}
      </Text>
    </Inline>
  );
}
