import type { StaffAccount } from '@traffic-law/api/staff';
import { CreateButton, DataTable, DeleteWithConfirmButton, List, TopToolbar } from 'react-admin';
import { currentSession } from '../../api/session.ts';
import { MomentField } from '../../ui/Moment.tsx';
import { ChangePassword } from './ChangePassword.tsx';

const Column = DataTable.Col<StaffAccount>;

const actions = (
  <TopToolbar>
    <CreateButton label="Додати працівника" />
  </TopToolbar>
);

function Action({ id }: StaffAccount) {
  if (id === currentSession()?.login) return <ChangePassword />;
  return (
    <DeleteWithConfirmButton
      label="Вилучити"
      confirmTitle={`Вилучити ${id}?`}
      confirmContent="Доступ зникне одразу. Записи в журналі дій залишаться."
      redirect={false}
    />
  );
}

export const StaffList = () => (
  <List actions={actions} sort={{ field: 'id', order: 'ASC' }} perPage={25}>
    <DataTable bulkActionButtons={false} rowClick={false}>
      <Column source="id" label="Логін" />
      <Column source="createdAt" label="Додано" field={MomentField} />
      <Column source="lastSignInAt" label="Останній вхід" field={MomentField} disableSort />
      <Column label="Дія" render={(account) => <Action {...account} />} />
    </DataTable>
  </List>
);
