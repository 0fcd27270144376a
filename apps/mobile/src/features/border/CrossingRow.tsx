import type { BorderPoint } from '@traffic-law/api/feeds';
import { isStale } from '@traffic-law/core/freshness';
import { StyleSheet, View } from 'react-native';
import { feedStrings, formatDated } from '../../feeds';
import { useStrings } from '../../i18n';
import { GUTTER, IconButton, layout, Rule, space, Text } from '../../ui';
import { Figures } from './Figures';
import { LorryQueues } from './LorryQueues';
import { strings } from './strings';

interface Props {
  point: BorderPoint;
  now: number;
  favourite: boolean;
  onToggle: () => void;
}

export function CrossingRow({ point, now, favourite, onToggle }: Props) {
  const t = useStrings(strings);
  const words = useStrings(feedStrings);
  const old = isStale(point.updatedAt, now);
  const dating = [words.asOf(formatDated(point)), old && t.old, point.corrected && words.corrected];
  return (
    <View testID="crossing" style={styles.row}>
      <View style={styles.head}>
        <View style={layout.fill}>
          <Text variant="heading" role="heading" aria-level={3}>
            {point.name}
          </Text>
          <Text variant="caption" color={old ? 'warn' : 'muted'}>
            {dating.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <IconButton
          icon={favourite ? 'star' : 'star-outline'}
          color={favourite ? 'accent' : 'muted'}
          label={(favourite ? t.unfavour : t.favour)(point.name)}
          onPress={onToggle}
          style={styles.star}
        />
      </View>
      {point.closed && (
        <Text variant="label" color="bad">
          {t.closed}
        </Text>
      )}
      {point.countedAt || point.carsBarred ? (
        <Figures point={point} />
      ) : (
        <Text color="muted">{t.uncounted}</Text>
      )}
      {point.eQueue ? <LorryQueues eQueue={point.eQueue} /> : <View style={styles.foot} />}
      <Rule />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingTop: space.s },
  head: { flexDirection: 'row', alignItems: 'center', marginBottom: space.xs },
  star: { marginRight: -space.m },
  foot: { height: space.m },
});
