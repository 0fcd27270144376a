import { Button, Dialog, DialogActions, DialogContent, DialogContentText, DialogTitle } from '@mui/material';
import { changePassword } from '@traffic-law/api/staff';
import { useState } from 'react';
import { Form, PasswordInput, required } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { keepSession } from '../../api/session.ts';
import { staffApi } from '../../api/staffApi.ts';
import { useStaffAction } from '../../api/useStaffAction.ts';
import { NewPasswordInput } from './NewPasswordInput.tsx';

export function ChangePassword() {
  const [open, setOpen] = useState(false);
  const { run, pending } = useStaffAction();

  async function save({ current, password }: FieldValues) {
    const change = async () => keepSession(await staffApi.call(changePassword, { current, password }));
    if (await run(change, 'Пароль змінено')) setOpen(false);
  }

  return (
    <>
      <Button onClick={() => setOpen(true)}>Змінити пароль</Button>
      <Dialog open={open} onClose={() => setOpen(false)} fullWidth maxWidth="xs">
        <Form onSubmit={save} record={{}}>
          <DialogTitle>Зміна пароля</DialogTitle>
          <DialogContent>
            <DialogContentText sx={{ mb: 1 }}>На інших пристроях доведеться увійти знову.</DialogContentText>
            <PasswordInput
              source="current"
              label="Чинний пароль"
              validate={required()}
              autoComplete="current-password"
            />
            <NewPasswordInput label="Новий пароль" />
          </DialogContent>
          <DialogActions>
            <Button onClick={() => setOpen(false)}>Скасувати</Button>
            <Button type="submit" variant="contained" disabled={pending}>
              Зберегти
            </Button>
          </DialogActions>
        </Form>
      </Dialog>
    </>
  );
}
