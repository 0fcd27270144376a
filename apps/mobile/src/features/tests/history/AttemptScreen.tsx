import { useRecord } from '../../../data/personal';
import { useStrings } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { Loaded, Loading, Screen } from '../../../ui';
import { DeadEnd } from '../DeadEnd';
import { ExamView } from '../exam/ExamView';
import { useExamActor } from '../exam/RunningExams';
import { attempts } from '../records';
import { Review } from './Review';
import { strings } from './strings';

/** An exam while it runs, and any attempt's result once it is over. */
export function AttemptScreen({ params: { id } }: ScreenProps<'Attempt'>) {
  const t = useStrings(strings);
  const query = useRecord(attempts, id);
  const actor = useExamActor(id);
  if (actor && !query.data?.finishedAt) return <ExamView actor={actor} />;
  return (
    <Screen title={t.result} scroll={false}>
      <Loaded query={query}>
        {(attempt) => {
          if (!attempt) return <DeadEnd title={t.noAttempt} />;
          return attempt.finishedAt ? <Review attempt={attempt} /> : <Loading />;
        }}
      </Loaded>
    </Screen>
  );
}
