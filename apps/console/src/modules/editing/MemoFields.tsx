import { Box } from '@mui/material';
import { ArrayInput, SelectInput, SimpleFormIterator, TextInput } from 'react-admin';
import { choicesOf } from '../../ui/choicesOf.ts';
import { columns, ListInput, LongInput, needed } from './inputs.tsx';

const AUDIENCES = choicesOf({
  drivers: 'Водіям',
  everyone: 'Кожному',
  military: 'Служба й мобілізація',
  officers: 'Поліцейським',
});
const TOOLS = choicesOf({ Checklist: 'Чекліст оформлення ДТП', Drafts: 'Чернетка', Fines: 'Штрафи' });

const Statements = () => (
  <ArrayInput source="statements" label="Поради" validate={needed}>
    <SimpleFormIterator disableClear sx={{ '& li': { pt: 2 } }}>
      <LongInput
        source="text"
        label="Порада"
        validate={needed}
        helperText="Без сум у гривнях: вони застарівають"
      />
      <Box sx={columns}>
        <ListInput source="refs" label="Норми" helperText="Наприклад, 580-19:35#3" />
        <TextInput source="penalty" label="Санкція частини" helperText="Наприклад, kupap:122#2" />
        <TextInput source="quoteAfter" label="Цитувати абзац після" />
      </Box>
    </SimpleFormIterator>
  </ArrayInput>
);

export const MemoFields = () => (
  <>
    <TextInput source="title" label="Назва" validate={needed} />
    <LongInput source="summary" label="Коротка відповідь" validate={needed} />
    <Box sx={columns}>
      <SelectInput source="audience" label="Для кого" choices={AUDIENCES} validate={needed} />
      <TextInput source="main" label="Головна норма" validate={needed} helperText="Наприклад, 580-19:35" />
      <SelectInput source="tool" label="Кнопка інструмента" choices={TOOLS} emptyText="Немає" />
    </Box>
    <ListInput source="keywords" label="Слова для пошуку" />
    <ListInput source="related" label="Пов’язані пам’ятки" helperText="Їхні ідентифікатори" />
    <ArrayInput source="phones" label="Телефони">
      <SimpleFormIterator inline disableClear>
        <TextInput source="number" label="Номер" type="tel" validate={needed} />
        <TextInput source="label" label="Чий" validate={needed} />
      </SimpleFormIterator>
    </ArrayInput>
    <ArrayInput source="sections" label="Розділи" validate={needed} sx={{ mb: 2 }}>
      <SimpleFormIterator disableClear sx={{ '& > ul > li': { pt: 2 } }}>
        <TextInput source="title" label="Назва розділу" validate={needed} />
        <Statements />
      </SimpleFormIterator>
    </ArrayInput>
  </>
);
