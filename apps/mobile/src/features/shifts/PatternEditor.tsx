import { formatDate } from '@traffic-law/core/dates';
import { formatDecimal } from '@traffic-law/core/numbers';
import {
  adoptPattern,
  formatClock,
  PRESETS,
  readPatternForm,
  USUAL_STARTS,
  type NewPattern,
  type PatternForm,
  type Preset,
} from '@traffic-law/core/shifts';
import { useState } from 'react';
import { create } from 'zustand';
import { useLanguage, useStrings, type Language } from '../../i18n';
import { common } from '../../i18n/common';
import { Button, CheckRow, Choice, Field, Notice, Stack, Text } from '../../ui';
import { CycleEditor } from './CycleEditor';
import { shiftPatterns, type Rota } from './records';
import { strings } from './strings';
import { useNow } from './useNow';

const PRESET_IDS = Object.keys(PRESETS) as Preset[];

/** Outlives the screen, so that going back to look at the calendar loses nothing typed. */
const useUnsaved = create<{ form?: PatternForm }>(() => ({}));

const formOf = (pattern: NewPattern, language: Language): PatternForm => ({
  cycle: pattern.cycle,
  startDate: formatDate(pattern.startDate),
  shiftHours: formatDecimal(pattern.shiftHours, language),
  dayStart: formatClock(pattern.dayStart),
  nightStart: formatClock(pattern.nightStart),
});

export function PatternEditor({ rota: { patterns, schedule }, onDone }: { rota: Rota; onDone?: () => void }) {
  const t = useStrings(strings);
  const { save, cancel } = useStrings(common);
  const language = useLanguage();
  const today = useNow().date;
  const [tried, setTried] = useState(false);
  const [rewritePast, setRewritePast] = useState(false);
  const current = schedule?.newestPattern ?? { ...PRESETS.dayNight, ...USUAL_STARTS, startDate: today };
  const form = useUnsaved().form ?? formOf(current, language);
  const { pattern, problems } = readPatternForm(form);
  const change = pattern && adoptPattern(patterns, pattern, { today, rewritePast });

  const edit = (fields: Partial<PatternForm>) => useUnsaved.setState({ form: { ...form, ...fields } });
  const errorOf = (name: keyof PatternForm) => (tried && problems[name] ? t.problems[problems[name]] : null);
  const field = (name: Exclude<keyof PatternForm, 'cycle'>) => ({
    label: t[name],
    inputMode: 'decimal' as const,
    value: form[name],
    onChangeText: (text: string) => edit({ [name]: text }),
    error: errorOf(name),
  });

  function close() {
    useUnsaved.setState({ form: undefined });
    onDone?.();
  }

  async function submit() {
    setTried(true);
    if (!change || !(await shiftPatterns.put(change.put))) return;
    if (!change.remove.length || (await shiftPatterns.remove(...change.remove))) close();
  }

  return (
    <>
      <Stack padded gap="l">
        {!schedule && <Text>{t.intro}</Text>}
        <Choice
          label={t.preset}
          options={PRESET_IDS.map((value) => ({ value, label: t.presets[value] }))}
          value={PRESET_IDS.find((id) => PRESETS[id].cycle.join() === form.cycle.join()) ?? null}
          onChange={(id) => edit({ cycle: PRESETS[id].cycle, shiftHours: String(PRESETS[id].shiftHours) })}
        />
        <CycleEditor cycle={form.cycle} error={errorOf('cycle')} onChange={(cycle) => edit({ cycle })} />
        <Field {...field('startDate')} hint={t.startDateHint} />
        <Field {...field('shiftHours')} />
        {form.cycle.includes('day') && <Field {...field('dayStart')} />}
        {form.cycle.includes('night') && <Field {...field('nightStart')} />}
      </Stack>
      {schedule && (
        <CheckRow
          title={t.rewritePast}
          subtitle={t.rewritePastAbout}
          checked={rewritePast}
          onChange={setRewritePast}
        />
      )}
      <Stack padded>
        {schedule && change && (
          <Notice
            tone={change.put.from ? 'info' : 'warn'}
            text={change.put.from ? t.appliesFrom(formatDate(change.put.from)) : t.appliesAlways}
          />
        )}
        <Button kind="primary" label={save} onPress={() => void submit()} />
        {onDone && <Button label={cancel} onPress={close} />}
      </Stack>
    </>
  );
}
