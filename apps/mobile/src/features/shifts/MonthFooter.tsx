import { formatDecimal } from '@traffic-law/core/numbers';
import {
  datesOfMonth,
  elapsedMinutes,
  isShift,
  toCalendarFile,
  totalsOfYear,
  type Month,
  type Schedule,
} from '@traffic-law/core/shifts';
import { useMemo } from 'react';
import { useLanguage, useStrings } from '../../i18n';
import { RefLinks } from '../../law';
import { go } from '../../navigation/go';
import { shareFile } from '../../platform/share';
import { Notice, Row, Section, Stack, Text, toast } from '../../ui';
import { dayName, monthName } from './calendarWords';
import { strings } from './strings';
import { TotalsRow } from './TotalsRow';

const EXPORTED_MONTHS = 12;
const NIGHT_WORK = '322-08:54';

/** Under the calendar: clock changes, the year's totals and what can be done with the whole schedule. */
export function MonthFooter({ schedule, month }: { schedule: Schedule; month: Month }) {
  const t = useStrings(strings);
  const language = useLanguage();
  const year = month.slice(0, 4);
  const yearTotals = useMemo(() => totalsOfYear(schedule, year), [schedule, year]);
  const acrossClockChange = datesOfMonth(month)
    .map(schedule.dayOn)
    .filter((day) => isShift(day) && elapsedMinutes(day) !== day.minutes);

  function exportFile() {
    const days = datesOfMonth(month, EXPORTED_MONTHS).map(schedule.dayOn);
    const text = toCalendarFile(days, (kind) => t.kindNames[kind], Date.now());
    shareFile(`shifts-${month}.ics`, 'text/calendar', text).catch(() => toast(t.exportFailed));
  }

  return (
    <>
      {acrossClockChange.map((day) => (
        <Stack key={day.date} padded>
          <Notice
            text={t.clockChange(
              dayName(day.date, language),
              formatDecimal(elapsedMinutes(day) / 60, language),
            )}
          />
        </Stack>
      ))}
      <Section title={t.yearTotals(year)}>
        <TotalsRow testID="year-totals" totals={yearTotals} />
      </Section>
      <Row icon="repeat-outline" title={t.changePattern} onPress={() => go('ShiftPattern')} />
      <Row
        icon="share-outline"
        title={t.export}
        subtitle={t.exportAbout(monthName(month, language))}
        onPress={exportFile}
      />
      <Stack padded gap="xs">
        <Text variant="caption" color="muted">
          {t.totalsAbout}
        </Text>
        <RefLinks refs={[NIGHT_WORK]} />
      </Stack>
    </>
  );
}
