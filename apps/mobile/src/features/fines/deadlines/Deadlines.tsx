import { formatDate, localDate } from '@traffic-law/core/dates';
import {
  ASKED_DATE,
  asksForService,
  DEADLINE_RULES,
  deadlinesOf,
  ENFORCEMENT,
  readRuling,
  rulingKindsOf,
  sumsOf,
  TAKING_FORCE_SOURCE,
  UNCONTESTED_SOURCE,
  type RulingKind,
} from '@traffic-law/core/deadlines';
import { describeAmount, describeSubject, fineOf } from '@traffic-law/core/sanctions';
import type { PartPenalties } from '@traffic-law/pack/fines';
import { useState } from 'react';
import { useLanguage, useStrings } from '../../../i18n';
import { previewRef, RefLinks, useCitation } from '../../../law';
import { Button, Choice, Field, Row, Section, Stack, Text, useLargeText } from '../../../ui';
import { DeadlineRow } from './DeadlineRow';
import { strings } from './strings';

/** Digits alone are enough: `05012027` is read too. */
const DATE_INPUT = { inputMode: 'decimal', maxLength: 14, autoCorrect: false } as const;

function TakingForce({ kind }: { kind: RulingKind }) {
  const t = useStrings(strings);
  if (!DEADLINE_RULES[kind].some(({ from }) => from === 'inForce')) return null;
  const isUncontested = kind === 'uncontested';
  return (
    <>
      <Text variant="caption" color="muted">
        {isUncontested ? t.forceAfterAppeal : t.forceOnService}
      </Text>
      <RefLinks refs={isUncontested ? [TAKING_FORCE_SOURCE, UNCONTESTED_SOURCE] : [TAKING_FORCE_SOURCE]} />
    </>
  );
}

interface DeadlinesProps {
  penalties: PartPenalties;
  /** The offence's topic; none when the page is about a whole part. */
  topic: string | undefined;
}

/** The days to pay and to appeal, for the kind of ruling that a person holds. */
export function Deadlines({ penalties: { ref, liabilities, decidedBy }, topic }: DeadlinesProps) {
  const t = useStrings(strings);
  const language = useLanguage();
  const citation = useCitation();
  const largeText = useLargeText();
  const kinds = rulingKindsOf(ref, decidedBy, !topic || topic === 'parking');
  const [kind, setKind] = useState(kinds[0]);
  const [date, setDate] = useState('');
  const [served, setServed] = useState('');
  if (!kind) return null;

  const today = localDate(Date.now());
  const { ruling, problems } = readRuling({ kind, date, served }, today);
  const [first] = liabilities;
  const fine = first && !first.condition ? fineOf(first)?.amount : undefined;
  const sums = fine && sumsOf(kind, fine);
  const sumOf = (key: keyof NonNullable<typeof sums>) => sums && describeAmount(sums[key], language);
  // A sanction that was not understood, or only recorded in words, may still be a fine.
  const mayBeFined =
    !first || liabilities.some((liability) => fineOf(liability) || liability.also?.includes('штраф'));
  const deadlines = deadlinesOf(ruling).filter((deadline) => mayBeFined || deadline.kind === 'appeal');
  const todayButton = !date && (
    <Button kind="plain" label={t.today} onPress={() => setDate(formatDate(today))} />
  );
  const whom = first && fine && liabilities.length > 1 ? describeSubject(first, language) : undefined;

  return (
    <Section title={t.title} aside={whom}>
      <Stack padded>
        {kinds.length > 1 && (
          <Choice
            label={t.kind}
            options={kinds.map((value) => ({ value, label: t.kinds[value] }))}
            value={kind}
            onChange={setKind}
          />
        )}
        <Field
          {...DATE_INPUT}
          label={t.dates[ASKED_DATE[kind]]}
          placeholder={t.placeholder}
          value={date}
          onChangeText={setDate}
          error={problems.date && t[problems.date]}
          after={!largeText && todayButton}
        />
        {largeText && todayButton}
        {mayBeFined && asksForService(kind) && (ruling.date || served) ? (
          <Field
            {...DATE_INPUT}
            label={t.servedLater}
            placeholder={t.placeholder}
            value={served}
            onChangeText={setServed}
            error={problems.served && t[problems.served]}
          />
        ) : null}
      </Stack>
      {deadlines.map((deadline) => (
        <DeadlineRow
          key={deadline.kind}
          deadline={deadline}
          today={today}
          sum={deadline.kind === 'pay' || deadline.kind === 'halfPrice' ? sumOf(deadline.kind) : undefined}
        />
      ))}
      {mayBeFined && (
        <Row
          testID="enforcement"
          title={t.enforced}
          subtitle={`${t.enforcedAbout} · ${citation(ENFORCEMENT.source)}`}
          value={sumOf('enforced')}
          onPress={() => previewRef(ENFORCEMENT.source)}
        />
      )}
      <Stack padded gap="xs">
        {mayBeFined && !deadlines.some((deadline) => deadline.kind === 'halfPrice') && (
          <Text>{t.noHalfPrice}</Text>
        )}
        <Text variant="caption" color="muted">
          {t.counting}
        </Text>
        <TakingForce kind={kind} />
      </Stack>
    </Section>
  );
}
