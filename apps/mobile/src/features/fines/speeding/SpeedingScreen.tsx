import { formatDecimal } from '@traffic-law/core/numbers';
import { briefOf } from '@traffic-law/core/sanctions';
import { COMMON_LIMITS, MAX_SPEED, parseSpeed, SPEEDING_BANDS, speedingOf } from '@traffic-law/core/speeding';
import type { Offence } from '@traffic-law/pack/fines';
import { useState } from 'react';
import { useLanguage, useStrings } from '../../../i18n';
import { RefLinks } from '../../../law';
import { go } from '../../../navigation/go';
import { Button, Choice, Field, Inline, Loaded, Notice, Screen, Section, Stack, Text } from '../../../ui';
import { OffenceRow } from '../OffenceRow';
import { strings as fineStrings } from '../strings';
import { useCatalogue } from '../useCatalogue';
import { strings } from './strings';

const LIMITS = COMMON_LIMITS.map((limit) => ({ value: limit, label: String(limit) }));
const LIMIT_RULES = ['pdr:12.4', 'pdr:12.5', 'pdr:12.6'];
const SPEED_INPUT = { inputMode: 'decimal', maxLength: 12 } as const;
const HALF = { flexGrow: 1, flexBasis: 140 };

function Verdict({ excess, offence }: { excess: number; offence: Offence }) {
  const t = useStrings(strings);
  const { readTheText } = useStrings(fineStrings);
  const language = useLanguage();
  return (
    <Stack gap="xs" testID="verdict" aria-live="polite">
      <Text color="muted">{t.excess(formatDecimal(excess, language))}</Text>
      <Text variant="display" color="accent">
        {briefOf(offence.liabilities, language)?.headline ?? readTheText}
      </Text>
      {offence.standing !== 'changed' && <Text variant="title">{offence.citation}</Text>}
    </Stack>
  );
}

export function SpeedingScreen() {
  const t = useStrings(strings);
  const [typed, setTyped] = useState({ limit: '50', speed: '' });
  const [limit, speed] = [parseSpeed(typed.limit), parseSpeed(typed.speed)];
  const speeding = limit && speed ? speedingOf(limit, speed) : undefined;
  const field = (name: keyof typeof typed, value: number | null) => (
    <Stack style={HALF}>
      <Field
        {...SPEED_INPUT}
        label={t[name]}
        value={typed[name]}
        autoFocus={name === 'speed'}
        onChangeText={(text) => setTyped({ ...typed, [name]: text })}
        error={typed[name].trim() && !value ? t.notSpeed(MAX_SPEED) : null}
      />
    </Stack>
  );
  return (
    <Screen title={t.title}>
      <Loaded query={useCatalogue()}>
        {({ offences }) => {
          const offenceOf = (id: string) => offences.find((offence) => offence.id === id);
          const offence = speeding && offenceOf(speeding.offenceId);
          return (
            <>
              <Stack padded gap="l">
                <Choice
                  label={t.commonLimits}
                  options={LIMITS}
                  value={limit}
                  onChange={(value) => setTyped({ ...typed, limit: String(value) })}
                />
                <Inline gap="m" style={{ alignItems: 'flex-start' }}>
                  {field('limit', limit)}
                  {field('speed', speed)}
                </Inline>
                {speeding === null && <Notice tone="good" title={t.within} />}
                {offence && (
                  <>
                    <Verdict excess={speeding.excess} offence={offence} />
                    <Button
                      kind="primary"
                      label={t.details}
                      onPress={() => go('Fine', { offenceId: offence.id })}
                    />
                  </>
                )}
              </Stack>
              <Section title={t.bands}>
                {[...SPEEDING_BANDS].reverse().flatMap(({ offenceId }) => {
                  const band = offenceOf(offenceId);
                  return band ? <OffenceRow key={offenceId} offence={band} /> : [];
                })}
                <Stack padded>
                  <RefLinks refs={LIMIT_RULES} />
                </Stack>
              </Section>
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
