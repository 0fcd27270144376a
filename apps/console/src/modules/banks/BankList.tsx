import type { StoredBank } from '@traffic-law/api/banks';
import { CreateButton, DataTable, DeleteWithConfirmButton, List, TopToolbar } from 'react-admin';
import { Empty } from '../../ui/Empty.tsx';
import { MomentField } from '../../ui/Moment.tsx';
import { STANDING_NAMES } from './standings.ts';

const Column = DataTable.Col<StoredBank>;

const actions = (
  <TopToolbar>
    <CreateButton label="Імпортувати банк" />
  </TopToolbar>
);

const empty = (
  <Empty>Імпортованих банків ще немає. Ті, що постачаються із застосунком, тут не показано.</Empty>
);

const formatOf = ({ exam }: StoredBank) =>
  exam ? `${exam.passMark} з ${exam.questions} за ${exam.minutes} хв` : 'Картки, без іспиту';

export const BankList = () => (
  <List actions={actions} sort={{ field: 'importedAt', order: 'DESC' }} perPage={25} empty={false}>
    <DataTable bulkActionButtons={false} rowClick={false} empty={empty}>
      <Column source="title" label="Назва" disableSort />
      <Column source="id" label="Код" disableSort />
      <Column source="owner" label="Чий" disableSort />
      <Column label="Статус" render={({ standing }) => STANDING_NAMES[standing]} />
      <Column source="count" label="Питань" disableSort />
      <Column label="Іспит" render={formatOf} />
      <Column source="importedAt" label="Імпортовано" field={MomentField} />
      <Column
        label="Дія"
        render={({ title }) => (
          <DeleteWithConfirmButton
            label="Вилучити"
            confirmTitle={`Вилучити «${title}»?`}
            confirmContent="Наступні пакети його не міститимуть. Історія користувачів збережеться."
            redirect={false}
          />
        )}
      />
    </DataTable>
  </List>
);
