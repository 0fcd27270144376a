import { MIN_PASSWORD_LENGTH, passwordSchema } from '@traffic-law/api/staff';
import { PasswordInput } from 'react-admin';
import { validateBy } from '../../api/validation.ts';

const RULE = `Від ${MIN_PASSWORD_LENGTH} до 200 символів`;
const validate = validateBy(passwordSchema, RULE);

export const NewPasswordInput = ({ label }: { label: string }) => (
  <PasswordInput
    source="password"
    label={label}
    helperText={RULE}
    validate={validate}
    autoComplete="new-password"
  />
);
