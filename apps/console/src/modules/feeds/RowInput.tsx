import type { FeedRow } from '@traffic-law/api/feeds';
import {
  BooleanInput,
  DateTimeInput,
  NumberInput,
  SelectInput,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { validateBy } from '../../api/validation.ts';
import { choicesOf } from '../../ui/choicesOf.ts';
import { useFeedView, type FieldView } from './feedViews.ts';
import { Value } from './Value.tsx';

const toMoment = (local: string) => (Number.isNaN(Date.parse(local)) ? null : new Date(local).toISOString());

export function RowInput({ field }: { field: FieldView }) {
  const { name, label, kind, hint } = field;
  const schema = useFeedView().shape[name];
  const { source, correction } = useRecordContext<FeedRow>() ?? {};
  const blank = schema?.safeParse(null).success ? null : '';
  const helperText =
    source && correction?.fields.includes(name) ? (
      <>
        Виправлено. У джерелі: <Value field={field} values={source} />
      </>
    ) : (
      hint
    );
  const props = { source: `values.${name}`, label, helperText };
  if (kind === 'flag') return <BooleanInput {...props} />;

  function validate(value: unknown) {
    if ((value ?? '') !== '') return schema && validateBy(schema)(value);
    return schema?.safeParse(blank).success ? undefined : 'Заповніть це поле';
  }
  if (kind === 'number') return <NumberInput {...props} validate={validate} />;
  if (kind === 'moment') return <DateTimeInput {...props} parse={toMoment} />;
  if (kind === 'text') return <TextInput {...props} validate={validate} parse={(text) => text || blank} />;
  const choices = choicesOf(kind);
  return <SelectInput {...props} choices={choices} validate={validate} />;
}
