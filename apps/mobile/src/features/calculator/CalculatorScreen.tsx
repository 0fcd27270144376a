import { calculateFine, readMinimum, type CalculatorForm } from '@traffic-law/core/calculator';
import { FINE_MINIMUM_HRYVNIA } from '@traffic-law/core/money';
import { formatDecimal } from '@traffic-law/core/numbers';
import { useState } from 'react';
import { definePreference } from '../../data/personal';
import { useLanguage, useStrings } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Field, Notice, Screen, Section, Stack } from '../../ui';
import { strings } from './strings';
import { Sum } from './Sum';

/** Only the calculator reads it: an edit never changes the amounts of the fines list. */
const nmValue = definePreference('nmValue', FINE_MINIMUM_HRYVNIA);

export function CalculatorScreen({ params: { nmMin, nmMax } }: ScreenProps<'Calculator'>) {
  const t = useStrings(strings);
  const language = useLanguage();
  const [form, setForm] = useState<CalculatorForm>(() => ({
    multiple: nmMin || nmMax || '',
    upTo: (nmMin && nmMax) || '',
    minimum: formatDecimal(nmValue.get(), language),
  }));
  const { problems, sums } = calculateFine(form, language);
  const standard = readMinimum(form.minimum, language).value === FINE_MINIMUM_HRYVNIA;

  function setMinimum(minimum: string) {
    setForm({ ...form, minimum });
    const { value } = readMinimum(minimum, language);
    if (value) void nmValue.set(value);
  }

  return (
    <Screen title={t.title}>
      <Stack padded gap="l">
        <Sum sums={sums} atMost={!nmMin && form.multiple === nmMax && !form.upTo} />
        {!standard && <Notice tone="warn" text={t.edited(FINE_MINIMUM_HRYVNIA)} />}
        <Field
          label={t.multiple}
          inputMode="decimal"
          autoFocus={!nmMin && !nmMax}
          value={form.multiple}
          onChangeText={(multiple) => setForm({ ...form, multiple })}
          error={problems.multiple && (form.multiple || form.upTo) && t.problems[problems.multiple]}
        />
        <Field
          label={t.upTo}
          inputMode="decimal"
          value={form.upTo}
          onChangeText={(upTo) => setForm({ ...form, upTo })}
          error={problems.upTo && t.problems[problems.upTo]}
        />
      </Stack>
      <Section title={t.minimumSection}>
        <Stack padded>
          <Field
            label={t.minimum}
            inputMode="decimal"
            value={form.minimum}
            onChangeText={setMinimum}
            error={problems.minimum && t.problems[problems.minimum]}
          />
          {!standard && (
            <Button
              label={t.reset(FINE_MINIMUM_HRYVNIA)}
              onPress={() => setMinimum(String(FINE_MINIMUM_HRYVNIA))}
            />
          )}
          <Notice title={t.thresholdsTitle} text={t.thresholds} />
        </Stack>
      </Section>
    </Screen>
  );
}
