import { formatDecimal } from '@traffic-law/core/numbers';
import type { Totals } from '@traffic-law/core/shifts';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useStrings } from '../../i18n';
import { Inline, space, Text } from '../../ui';
import { strings } from './strings';

const FIGURES = ['hours', 'nightHours', 'shifts', 'leaveDays'] as const;

export function TotalsRow({ totals, testID }: { totals: Totals; testID: string }) {
  const t = useStrings(strings);
  const language = useLanguage();
  return (
    <Inline padded testID={testID} style={styles.row}>
      {FIGURES.filter((figure) => figure !== 'leaveDays' || totals.leaveDays).map((figure) => (
        <View key={figure} accessible style={styles.figure}>
          <Text variant="title">{formatDecimal(totals[figure], language)}</Text>
          <Text variant="caption" color="muted">
            {t.totals[figure]}
          </Text>
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', columnGap: space.l },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
