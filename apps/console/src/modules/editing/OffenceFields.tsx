import { Box } from '@mui/material';
import { CheckboxGroupInput, DateInput, NumberInput, SelectInput, TextInput, useGetList } from 'react-admin';
import { Section } from '../../ui/Section.tsx';
import { choicesOf } from '../../ui/choicesOf.ts';
import { columns, ListInput, needed } from './inputs.tsx';

const SUBJECTS = choicesOf({
  drivers: 'Водії',
  citizens: 'Громадяни',
  officials: 'Посадові особи',
  other: 'Інші',
});
const DECIDERS = choicesOf({ police: 'Поліція', court: 'Суд', other: 'Інший орган' });

export function OffenceFields() {
  const topics = useGetList('offence-topics', { pagination: { page: 1, perPage: 1000 } });
  return (
    <>
      <TextInput source="title" label="Назва простими словами" validate={needed} />
      <Box sx={columns}>
        <SelectInput
          source="topic"
          label="Тема"
          choices={topics.data}
          isPending={topics.isPending}
          optionText="title"
          validate={needed}
        />
        <TextInput
          source="part"
          label="Частина статті"
          validate={needed}
          helperText="Наприклад, kupap:122#2"
        />
        <TextInput source="repeat" label="Частина за повторне" />
      </Box>
      <SelectInput source="subject" label="Чию санкцію показувати" choices={SUBJECTS} emptyText="Усіх" />
      <ListInput source="rules" label="Пункти правил" helperText="Наприклад, pdr:12.4" />
      <ListInput source="signs" label="Знаки й розмітка" helperText="Наприклад, sign:3.29 або marking:1.1" />
      <ListInput source="keywords" label="Слова для пошуку" />
      <Section title="Звірена санкція: її показано лише тоді, коли в пакеті немає тексту закону">
        <Box sx={columns}>
          <DateInput source="checked.on" label="Дата звірення" validate={needed} />
          <NumberInput source="checked.nmMin" label="Штраф від, мінімумів" />
          <NumberInput
            source="checked.nmMax"
            label="Штраф до, мінімумів"
            helperText="Порожнє для сталої суми"
          />
        </Box>
        <TextInput source="checked.also" label="Інші стягнення" />
        <CheckboxGroupInput source="checked.decidedBy" label="Хто розглядає" choices={DECIDERS} />
      </Section>
    </>
  );
}
