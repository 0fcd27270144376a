import { gapsToLabel } from '@traffic-law/api/editing';
import { TextInput } from 'react-admin';
import { useWatch, type FieldValues } from 'react-hook-form';
import { ListInput, LongInput, needed } from './inputs.tsx';

/** A label for each of the text's own gaps. */
function GapLabels() {
  const text = useWatch<{ text?: string }>({ name: 'text' }) ?? '';
  return gapsToLabel(text).map((name) => (
    <TextInput key={name} source={`fields.${name}`} label={`Підпис поля {${name}}`} validate={needed} />
  ));
}

export const FabulaFields = () => (
  <>
    <TextInput source="title" label="Назва" validate={needed} />
    <TextInput
      source="offence"
      label="Порушення"
      validate={needed}
      helperText="Ідентифікатор запису з розділу «Порушення»"
    />
    <TextInput source="part" label="Частина статті" validate={needed} helperText="Наприклад, kupap:122#2" />
    <ListInput source="rules" label="Порушені пункти" helperText="Наприклад, pdr:12.4" />
    <LongInput
      source="text"
      label="Текст"
      minRows={6}
      validate={needed}
      helperText="{date} — поле, яке заповнює поліцейський; {side: праворуч | ліворуч} — вибір; [вчинив/вчинила] — слово за статтю особи."
    />
    <GapLabels />
  </>
);

/** The label of a gap that is gone from the text stays in the form, in case it comes back, but is not saved. */
export function withUsedLabels(values: FieldValues): FieldValues {
  const labels = gapsToLabel(values.text).map((name) => [name, values.fields?.[name]]);
  return { ...values, fields: Object.fromEntries(labels) };
}
