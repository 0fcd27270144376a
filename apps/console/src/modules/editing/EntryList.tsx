import type { EntryRow } from '@traffic-law/api/editing';
import { BooleanInput, CreateButton, DataTable, List, TextInput, TopToolbar } from 'react-admin';
import { Empty } from '../../ui/Empty.tsx';
import { Origin } from './Origin.tsx';

const Column = DataTable.Col<EntryRow>;

const filters = [
  <TextInput key="q" source="q" label="Пошук" alwaysOn />,
  <BooleanInput key="edited" source="edited" label="Лише змінені редакцією" alwaysOn />,
];

const actions = (
  <TopToolbar>
    <CreateButton label="Додати запис" />
  </TopToolbar>
);

export const EntryList = () => (
  <List filters={filters} actions={actions} perPage={25} empty={false}>
    <DataTable
      bulkActionButtons={false}
      rowClick="edit"
      empty={<Empty>Нічого не знайдено. Змініть фільтри.</Empty>}
    >
      <Column label="Назва" render={({ title }) => title} />
      <Column label="Ідентифікатор" render={({ id }) => id} />
      <Column label="Стан" render={(entry) => <Origin {...entry} />} />
    </DataTable>
  </List>
);
