import type { BorderPoint, LorryQueue } from '@traffic-law/api/feeds';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { feedStrings, formatDated } from '../../feeds';
import { useStrings } from '../../i18n';
import { Icon, space, Stack, Text, Touchable } from '../../ui';
import { strings } from './strings';

function Queue({ title, vehicles, waitMinutes, paused }: LorryQueue) {
  const t = useStrings(strings);
  const { unknown } = useStrings(feedStrings);
  const wait = waitMinutes === null ? t.waitUnknown : t.duration(waitMinutes);
  const facts = [
    `${t.booked}: ${vehicles ?? unknown}`,
    !(waitMinutes === 0 && vehicles) && wait,
    paused && t.paused,
  ];
  return (
    <View>
      <Text variant="caption" color="muted">
        {title}
      </Text>
      <Text>{facts.filter(Boolean).join(' · ')}</Text>
    </View>
  );
}

export function LorryQueues({ eQueue }: { eQueue: NonNullable<BorderPoint['eQueue']> }) {
  const t = useStrings(strings);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.toggle}>
        <Text color="accent" maxScale={2}>{`${t.eQueue} · ${formatDated(eQueue)}`}</Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color="accent" size={16} />
      </Touchable>
      {open && (
        <Stack gap="s" style={styles.queues}>
          {eQueue.queues.map((queue, index) => (
            <Queue key={index} {...queue} />
          ))}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  queues: { paddingBottom: space.m },
});
