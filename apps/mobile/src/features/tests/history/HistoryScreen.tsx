import { formatMoment } from '@traffic-law/core/dates';
import { hasPassed, scoreOf, weakestTopics, type Attempt } from '@traffic-law/core/exam';
import { useState } from 'react';
import { useRecords } from '../../../data/personal';
import { useStrings } from '../../../i18n';
import { go } from '../../../navigation/go';
import { Button, List, Loaded, Row, Screen, Section, Stack } from '../../../ui';
import { AdBanner } from '../../premium';
import { ProgressRow } from '../banks/ProgressRow';
import { DeadEnd } from '../DeadEnd';
import { attempts, isExam, progress } from '../records';
import { shared } from '../strings';
import { CHART_LENGTH, ScoreChart } from './ScoreChart';
import { strings } from './strings';
import { useAttemptName } from './useAttemptName';

const PAGE = 30;
const WEAKEST = 3;

function Summary() {
  const t = useStrings(strings);
  const exams = useRecords(attempts, { group: 'exam', limit: CHART_LENGTH }).data?.filter(isExam) ?? [];
  const weakest = weakestTopics(useRecords(progress).data ?? [], WEAKEST);
  return (
    <>
      {exams.length > 0 && <ScoreChart exams={exams} />}
      {weakest.length > 0 && (
        <Section title={t.weakest} aside={t.rightAnswers}>
          {weakest.map(({ bankId, topic, right, asked }) => (
            <ProgressRow
              key={`${bankId}/${topic}`}
              title={topic}
              part={right}
              whole={asked}
              onPress={() => go('Practice', { bankId, topic })}
            />
          ))}
        </Section>
      )}
      <Section title={t.attempts} />
    </>
  );
}

function AttemptRow({ attempt }: { attempt: Attempt }) {
  const s = useStrings(shared);
  const { mode, subject } = useAttemptName()(attempt);
  const outcome = isExam(attempt) && (hasPassed(attempt) ? s.passed : s.failed);
  return (
    <Row
      title={subject}
      subtitle={[mode, outcome, formatMoment(attempt.startedAt)].filter(Boolean).join(' · ')}
      value={s.of(scoreOf(attempt), attempt.answers.length)}
      onPress={() => go('Attempt', { id: attempt.id })}
    />
  );
}

export function HistoryScreen() {
  const t = useStrings(strings);
  const s = useStrings(shared);
  const [limit, setLimit] = useState(PAGE);
  return (
    <Screen title={s.history} scroll={false} footer={<AdBanner />}>
      <Loaded query={useRecords(attempts, { limit })}>
        {(latest) => {
          const finished = latest.filter(({ finishedAt }) => finishedAt !== null);
          if (finished.length === 0)
            return <DeadEnd icon="stats-chart-outline" title={t.noAttempts} text={t.noAttemptsAbout} />;
          return (
            <List
              data={finished}
              keyExtractor={({ id }) => id}
              ListHeaderComponent={<Summary />}
              renderItem={({ item }) => <AttemptRow attempt={item} />}
              ListFooterComponent={
                latest.length < limit ? null : (
                  <Stack padded>
                    <Button label={t.older} onPress={() => setLimit(limit + PAGE)} />
                  </Stack>
                )
              }
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}
