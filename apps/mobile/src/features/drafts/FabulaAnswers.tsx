import type { FabulaInput } from '@traffic-law/core/fabula';
import { Choice, Field } from '../../ui';
import type { DraftForm } from './useDraftForm';

interface FabulaAnswersProps {
  form: DraftForm;
  fabulaId: string;
  inputs: readonly FabulaInput[];
}

/** The fabula's own placeholders and choices. */
export function FabulaAnswers({ form, fabulaId, inputs }: FabulaAnswersProps) {
  return (
    <form.Field name="answers">
      {({ state, handleChange }) =>
        inputs.map(({ name, label, options, numeric }) => {
          const value = state.value[fabulaId]?.[name] ?? '';
          const answer = (given: string) =>
            handleChange((all) => ({ ...all, [fabulaId]: { ...all[fabulaId], [name]: given } }));
          return options ? (
            <Choice
              key={name}
              label={label}
              options={options.map(({ key, text }) => ({ value: key, label: text }))}
              value={value}
              onChange={answer}
            />
          ) : (
            <Field
              key={name}
              label={label}
              value={value}
              onChangeText={answer}
              inputMode={numeric ? 'decimal' : 'text'}
              autoCapitalize="none"
              autoComplete="off"
            />
          );
        })
      }
    </form.Field>
  );
}
