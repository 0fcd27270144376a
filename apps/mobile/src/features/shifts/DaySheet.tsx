import {
  DAY_KINDS,
  isShift,
  readDayForm,
  type DayForm,
  type Schedule,
  type ShiftOverride,
} from '@traffic-law/core/shifts';
import { useState } from 'react';
import { useLanguage, useStrings } from '../../i18n';
import { common } from '../../i18n/common';
import { Button, Choice, Field, IconButton, Sheet, Stack, toast } from '../../ui';
import { dayName } from './calendarWords';
import { dayFormFor } from './dayForm';
import { setOverrides } from './records';
import { strings } from './strings';

interface DaySheetProps {
  schedule: Schedule;
  overrides: ShiftOverride[];
  form: DayForm;
  onChange: (form: DayForm) => void;
  onPickLast: () => void;
  onClose: () => void;
}

export function DaySheet({
  schedule,
  overrides: stored,
  form,
  onChange,
  onPickLast,
  onClose,
}: DaySheetProps) {
  const t = useStrings(strings);
  const { save, undo } = useStrings(common);
  const language = useLanguage();
  const [tried, setTried] = useState(false);
  const { dates, overrides, problems } = readDayForm(form);
  const range = new Set(dates);
  const before = stored.filter(({ id }) => range.has(id));

  const field = (name: 'hours' | 'start' | 'last') => ({
    inputMode: 'decimal' as const,
    value: form[name],
    onChangeText: (text: string) => onChange({ ...form, [name]: text }),
    error: tried && problems[name] ? t.problems[problems[name]] : null,
  });

  async function apply(after: ShiftOverride[] | null) {
    setTried(true);
    if (!after) return;
    const changed = (after.length ? after : before).map(({ id }) => id);
    if (!(await setOverrides(changed, after))) return;
    onClose();
    toast(t.saved(t.days(changed.length)), {
      label: undo,
      onPress: () => void setOverrides(changed, before),
    });
  }

  return (
    <Sheet title={dayName(form.first, language)} onClose={onClose}>
      <Stack padded>
        <Choice
          label={t.kind}
          options={DAY_KINDS.map((value) => ({ value, label: t.kinds[value] }))}
          value={form.kind}
          onChange={(kind) => onChange({ ...form, ...dayFormFor(schedule, form.first, language, kind) })}
        />
        {isShift(form) && <Field label={t.start} {...field('start')} />}
        {form.kind !== 'off' && <Field label={isShift(form) ? t.hours : t.leaveHours} {...field('hours')} />}
        <Field
          label={t.last}
          hint={dates.length > 1 ? t.days(dates.length) : undefined}
          after={
            <IconButton icon="calendar-outline" color="accent" label={t.pickLast} onPress={onPickLast} />
          }
          {...field('last')}
        />
        <Button kind="primary" label={save} onPress={() => void apply(overrides)} />
        {before.length > 0 && <Button label={t.resetDays} onPress={() => void apply([])} />}
      </Stack>
    </Sheet>
  );
}
