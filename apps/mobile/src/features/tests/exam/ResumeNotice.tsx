import { countAnswered, type Exam } from '@traffic-law/core/exam';
import { useLanguage, useStrings } from '../../../i18n';
import { go } from '../../../navigation/go';
import { Button, Notice } from '../../../ui';
import { strings } from './strings';

export function ResumeNotice({ exam }: { exam: Exam }) {
  const t = useStrings(strings);
  const title = exam.bank.title[useLanguage()];
  return (
    <Notice
      tone="warn"
      title={t.running}
      text={`${title}. ${t.answered(countAnswered(exam), exam.answers.length)}`}
    >
      <Button kind="primary" label={t.resume} onPress={() => go('Attempt', { id: exam.id })} />
    </Notice>
  );
}
