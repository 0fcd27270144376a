import { Chip } from '@mui/material';
import type { FeedRow } from '@traffic-law/api/feeds';
import { BooleanInput, CreateButton, DataTable, EditButton, List, TextInput, TopToolbar } from 'react-admin';
import { Empty } from '../../ui/Empty.tsx';
import { useFeedView } from './feedViews.ts';
import { ImportButton } from './ImportButton.tsx';
import { SourceHealth } from './SourceHealth.tsx';
import { Value } from './Value.tsx';

const Column = DataTable.Col<FeedRow>;

const filters = [
  <TextInput key="q" source="q" label="Пошук" alwaysOn />,
  <BooleanInput key="corrected" source="corrected" label="Лише виправлені" alwaysOn />,
];

const actions = (
  <TopToolbar>
    <CreateButton label="Додати" />
    <ImportButton />
  </TopToolbar>
);

function Origin({ hidden, source, correction }: FeedRow) {
  if (hidden) return <Chip label="Приховано" />;
  return correction ? <Chip color="warning" label={source ? 'Виправлено' : 'Додано'} /> : 'З джерела';
}

export function RowList() {
  const listed = useFeedView().fields.filter((field) => field.listed);
  return (
    <List filters={filters} actions={actions} perPage={50} empty={false}>
      <SourceHealth />
      <DataTable
        bulkActionButtons={false}
        rowClick="edit"
        empty={<Empty>Таких рядків немає. Змініть пошук, додайте рядок або імпортуйте файл.</Empty>}
      >
        {listed.map((field) => (
          <Column
            key={field.name}
            label={field.label}
            render={({ values }) => <Value field={field} values={values} />}
          />
        ))}
        <Column label="Походження" render={(row) => <Origin {...row} />} />
        <Column label="Дія" render={() => <EditButton label="Виправити" />} />
      </DataTable>
    </List>
  );
}
