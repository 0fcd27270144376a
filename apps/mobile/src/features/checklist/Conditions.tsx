import type { Answers, Route } from '@traffic-law/core/checklist';
import type { Checklist } from '@traffic-law/pack/checklist';
import { StyleSheet } from 'react-native';
import { useLanguage, useStrings } from '../../i18n';
import { RefLinks } from '../../law';
import { Notice, Section, Stack } from '../../ui';
import { changeProgress } from './progress';
import { Question } from './Question';
import { strings } from './strings';

const TONES = { undecided: 'info', report: 'good', police: 'bad' } as const;

interface ConditionsProps extends Pick<Checklist, 'conditions'> {
  answers: Answers;
  route: Route;
}

export function Conditions({ conditions, answers, route }: ConditionsProps) {
  const t = useStrings(strings);
  const language = useLanguage();
  // After a "no" the other questions change nothing, and would only push the steps out of sight.
  const asked = route === 'police' ? conditions.filter(({ id }) => id in answers) : conditions;
  return (
    <Section title={t.conditions}>
      {asked.map(({ id, text }) => (
        <Question
          key={id}
          text={text[language]}
          answer={answers[id]}
          onAnswer={(answer) =>
            changeProgress((progress) => ({ answers: { ...progress.answers, [id]: answer } }))
          }
        />
      ))}
      <Stack padded gap="xs" aria-live="polite" style={styles.verdict}>
        {conditions.some(({ outdated }) => outdated) && <Notice tone="warn" text={t.outdated} />}
        <Notice tone={TONES[route]} title={t.verdicts[route][0]} text={t.verdicts[route][1]} />
        <RefLinks refs={[...new Set(conditions.flatMap(({ refs }) => refs))]} />
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({ verdict: { paddingBottom: 0 } });
