import type { BorderPoint } from '@traffic-law/api/feeds';
import { StyleSheet, View } from 'react-native';
import { feedStrings } from '../../feeds';
import { useStrings } from '../../i18n';
import { Inline, Text, useLargeText } from '../../ui';
import { strings } from './strings';

interface FigureProps {
  label: string;
  value: string | number | null;
  /** Stands in for a missing value. */
  otherwise?: string;
  wide?: boolean;
}

function Figure({ label, value, otherwise, wide }: FigureProps) {
  const { unknown } = useStrings(feedStrings);
  const stacked = useLargeText();
  return (
    <View accessible style={stacked ? styles.stacked : wide ? styles.wide : styles.narrow}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      {value === null ? (
        <Text color="muted">{otherwise ?? unknown}</Text>
      ) : (
        <Text variant="title">{value}</Text>
      )}
    </View>
  );
}

export function Figures({
  point: { cars, carsBarred, lorries, waitMinutes, closed },
}: {
  point: BorderPoint;
}) {
  const t = useStrings(strings);
  const noWait = closed || carsBarred;
  return (
    <Inline style={styles.figures}>
      <Figure label={t.lorries} value={lorries} />
      <Figure
        label={t.cars}
        value={carsBarred ? null : cars}
        otherwise={carsBarred ? t.carsBarred : undefined}
        wide={noWait}
      />
      {!noWait && (
        <Figure wide label={t.wait} value={waitMinutes === null ? null : t.duration(waitMinutes)} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  narrow: { minWidth: 76 },
  wide: { minWidth: 176, flexGrow: 1 },
  stacked: { width: '100%' },
});
