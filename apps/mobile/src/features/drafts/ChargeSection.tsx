import type { CaseLaw, Draft, Plan } from '@traffic-law/core/draft';
import type { Wording } from '@traffic-law/pack/fabulas';
import { summaryOf } from '@traffic-law/pack/fines';
import { useState } from 'react';
import { useLanguage, useStrings } from '../../i18n';
import { Button, Row, Section, Stack, Text } from '../../ui';
import { LawChanged, useWordings, WordingRow } from '../fabulas';
import { chargeOf, wordingsOf } from './charges';
import { DocumentNotice } from './DocumentNotice';
import { strings } from './strings';
import type { DraftForm } from './useDraftForm';
import { WordingPicker } from './WordingPicker';

interface ChargeSectionProps {
  form: DraftForm;
  draft: Draft;
  law: CaseLaw | null | undefined;
  plan: Plan;
}

/** The fabula with its article, rule and amount, and the document that the case takes. */
export function ChargeSection({ form, draft: { charge }, law, plan }: ChargeSectionProps) {
  const t = useStrings(strings);
  const language = useLanguage();
  const [picking, setPicking] = useState(false);
  const wordings = useWordings().data ?? [];
  const related = charge ? wordingsOf(wordings, charge) : [];
  const candidates = charge?.title ? [] : related;
  const [chosen] = charge?.fabula ? wordingsOf(wordings, { fabulaId: charge.fabula.id }) : [];
  const penalty = law && summaryOf(law, language);

  return (
    <form.Field name="charge">
      {({ handleChange }) => {
        const choose = (wording: Wording) => {
          handleChange(chargeOf(wording));
          setPicking(false);
        };
        return (
          <>
            {charge ? (
              <Row
                strong
                title={charge.title || law?.citation}
                subtitle={charge.title && law && [law.citation, ...law.rules].join(' · ')}
                value={
                  <Text variant="label" color="accent">
                    {t.change}
                  </Text>
                }
                onPress={() => setPicking(true)}
              />
            ) : (
              <Stack padded>
                <Button icon="search-outline" label={t.choose} onPress={() => setPicking(true)} />
              </Stack>
            )}
            {law && plan.advice && (
              <Stack padded>
                {penalty ? <Text variant={penalty.length > 24 ? 'heading' : 'title'}>{penalty}</Text> : null}
                {(chosen?.fabula?.lawChanged || chosen?.offence.standing === 'changed') && <LawChanged />}
                <DocumentNotice form={form} advice={plan.advice} />
              </Stack>
            )}
            {candidates.length > 0 && (
              <Section title={t.which}>
                {candidates.map((wording) => (
                  <WordingRow
                    key={wording.fabula?.id ?? wording.offence.id}
                    wording={wording}
                    onPress={() => choose(wording)}
                  />
                ))}
              </Section>
            )}
            {picking && (
              <WordingPicker
                wordings={[...new Set([...related, ...wordings])]}
                onChoose={choose}
                onClose={() => setPicking(false)}
              />
            )}
          </>
        );
      }}
    </form.Field>
  );
}
