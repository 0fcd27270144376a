import { loginSchema } from '@traffic-law/api/staff';
import { Create, SimpleForm, TextInput } from 'react-admin';
import { validateBy } from '../../api/validation.ts';
import { NewPasswordInput } from './NewPasswordInput.tsx';

const RULE = 'Від 2 до 32 латинських літер, цифр, крапок або дефісів';
const validate = validateBy(loginSchema, RULE);

export const StaffCreate = () => (
  <Create title="Новий працівник" redirect="list" sx={{ maxWidth: 520 }}>
    <SimpleForm>
      <TextInput
        source="login"
        label="Логін"
        helperText={RULE}
        validate={validate}
        autoComplete="off"
        autoFocus
      />
      <NewPasswordInput label="Пароль" />
    </SimpleForm>
  </Create>
);
