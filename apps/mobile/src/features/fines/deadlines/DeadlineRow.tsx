import { daysBetween, formatDate, type IsoDate } from '@traffic-law/core/dates';
import type { Deadline } from '@traffic-law/core/deadlines';
import { View } from 'react-native';
import { useStrings } from '../../../i18n';
import { previewRef, useCitation } from '../../../law';
import { Row, Text, useLargeText } from '../../../ui';
import { strings } from './strings';

interface DeadlineRowProps {
  deadline: Deadline;
  sum?: string;
  today: IsoDate;
}

/** A period, or its last day once the date is known. A tap shows the article. */
export function DeadlineRow({
  deadline: { kind, days, from, source, lastDay },
  sum,
  today,
}: DeadlineRowProps) {
  const t = useStrings(strings);
  const citation = useCitation();
  const largeText = useLargeText();
  const left = lastDay ? daysBetween(today, lastDay) : 0;
  return (
    <Row
      testID={`deadline-${kind}`}
      title={sum ? `${t.deadlines[kind]}: ${sum}` : t.deadlines[kind]}
      subtitle={`${lastDay ? `${t.days(days)} ` : ''}${t.starts[from]} · ${citation(source)}`}
      value={
        lastDay ? (
          <View style={!largeText && { alignItems: 'flex-end' }}>
            <Text variant="heading">{t.until(formatDate(lastDay))}</Text>
            <Text variant="caption" color={left < 0 ? 'bad' : 'muted'}>
              {left < 0 ? t.passed : t.left(left)}
            </Text>
          </View>
        ) : (
          t.days(days)
        )
      }
      onPress={() => previewRef(source)}
    />
  );
}
