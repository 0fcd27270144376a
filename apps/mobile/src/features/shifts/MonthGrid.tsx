import type { IsoDate } from '@traffic-law/core/dates';
import { DAY_KINDS, weeksOf, type Month, type Schedule } from '@traffic-law/core/shifts';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useStrings } from '../../i18n';
import { Icon, Inline, space, Stack, Text } from '../../ui';
import { dayName, describeDay, weekdayNames } from './calendarWords';
import { KIND_LOOKS, KindCell } from './KindCell';
import { strings } from './strings';

interface MonthGridProps {
  schedule: Schedule;
  month: Month;
  today: IsoDate;
  onPick: (date: IsoDate) => void;
}

function Legend() {
  const t = useStrings(strings);
  return (
    <Stack padded gap="xs">
      <Inline gap="m" style={styles.legend}>
        {DAY_KINDS.map((kind) => (
          <Inline key={kind} gap="xs">
            <Icon name={KIND_LOOKS[kind].icon} size={15} />
            <Text variant="caption">{t.kinds[kind]}</Text>
          </Inline>
        ))}
        <Text variant="caption">• {t.edited}</Text>
      </Inline>
      <Text variant="caption" color="muted">
        {t.tapToEdit}
      </Text>
    </Stack>
  );
}

export function MonthGrid({ schedule, month, today, onPick }: MonthGridProps) {
  const t = useStrings(strings);
  const language = useLanguage();

  function cell(date: IsoDate) {
    const day = schedule.dayOn(date);
    const notes = [describeDay(day, language), day.edited && t.edited, date === today && t.today];
    return (
      <KindCell
        key={date}
        kind={day.kind}
        number={Number(date.slice(8))}
        label={`${dayName(date, language)}: ${notes.filter(Boolean).join('. ')}`}
        ringed={date === today}
        edited={day.edited}
        style={styles.day}
        onPress={() => onPick(date)}
      />
    );
  }

  return (
    <>
      <View aria-hidden style={styles.week}>
        {weekdayNames(language).map((name) => (
          <Text key={name} variant="caption" color="muted" center maxScale={1.3} style={styles.day}>
            {name}
          </Text>
        ))}
      </View>
      {weeksOf(month).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) => (date ? cell(date) : <View key={column} style={styles.day} />))}
        </View>
      ))}
      <Legend />
    </>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', paddingHorizontal: space.m },
  day: { width: `${100 / 7}%`, minWidth: 0 },
  legend: { rowGap: space.xs },
});
