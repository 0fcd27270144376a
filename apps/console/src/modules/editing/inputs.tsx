import { Autocomplete, TextField } from '@mui/material';
import { required, TextInput, useInput, type TextInputProps } from 'react-admin';

export const needed = required('Заповніть це поле');

export const columns = {
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fit, minmax(220px, 1fr))',
  columnGap: 2,
  width: '100%',
};

export const LongInput = (props: TextInputProps) => <TextInput multiline minRows={2} {...props} />;

/** A list of short values. What is typed joins it on Enter, and also on leaving the field. */
export function ListInput({
  source,
  label,
  helperText,
}: {
  source: string;
  label: string;
  helperText?: string;
}) {
  const { field } = useInput({ source });
  const values = Array.isArray(field.value) ? field.value.map(String) : [];
  return (
    <Autocomplete
      multiple
      freeSolo
      autoSelect
      options={[] as string[]}
      value={values}
      onChange={(_, chosen) => field.onChange(chosen)}
      renderInput={(params) => <TextField {...params} label={label} helperText={helperText ?? ' '} />}
    />
  );
}
