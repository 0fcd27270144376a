import type { Doubt, Question } from '@traffic-law/core/exam';
import { useStrings } from '../../../i18n';
import { Notice, Stack, Text } from '../../../ui';
import { strings } from './strings';

export function QuestionText({ question, doubt }: { question: Question; doubt: Doubt | null }) {
  const t = useStrings(strings);
  return (
    <Stack gap="s">
      <Text variant="law" testID="question">
        {question.text}
      </Text>
      {doubt && <Notice tone="warn" text={t.doubts[doubt]} />}
    </Stack>
  );
}
