import { isRight, type Attempt } from '@traffic-law/core/exam';
import { useState } from 'react';
import { useStrings } from '../../../i18n';
import { common } from '../../../i18n/common';
import { FilterBar, Inline, List, Rule, Section, Stack, Text } from '../../../ui';
import { useDoubts } from '../packQueries';
import { Grounds } from '../question/Grounds';
import { MarkedOptions } from '../question/Options';
import { QuestionText } from '../question/QuestionText';
import { Verdict } from '../question/Verdict';
import { shared } from '../strings';
import { Score } from './Score';
import { strings } from './strings';

/** The score, then every question as it was asked. */
export function Review({ attempt }: { attempt: Attempt }) {
  const t = useStrings(strings);
  const s = useStrings(shared);
  const { all } = useStrings(common);
  const [wrongOnly, setWrongOnly] = useState(false);
  const doubtOf = useDoubts(attempt.answers.map(({ question }) => question));
  const numbered = attempt.answers.map((answer, index) => ({ answer, number: index + 1 }));
  const wrong = numbered.filter(({ answer }) => !isRight(answer));
  const filters = [
    { value: false, label: all },
    { value: true, label: `${t.wrongOnly} (${wrong.length})` },
  ];
  return (
    <List
      data={wrongOnly ? wrong : numbered}
      extraData={doubtOf}
      keyExtractor={({ number }) => String(number)}
      ListHeaderComponent={
        <>
          <Score attempt={attempt} />
          <Section title={t.review} />
          {wrong.length > 0 && (
            <FilterBar label={t.review} options={filters} value={wrongOnly} onChange={setWrongOnly} />
          )}
        </>
      }
      renderItem={({ item: { answer, number } }) => (
        <Stack padded>
          <Inline style={{ justifyContent: 'space-between' }}>
            <Text variant="caption" color="muted" role="heading" aria-level={3}>
              {s.questionOf(number, numbered.length)}
            </Text>
            <Verdict answer={answer} />
          </Inline>
          <QuestionText question={answer.question} doubt={doubtOf(answer.question)} />
          <MarkedOptions answer={answer} />
          <Grounds question={answer.question} />
          <Rule />
        </Stack>
      )}
    />
  );
}
