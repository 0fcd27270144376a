import ExpandIcon from '@mui/icons-material/ExpandMore';
import {
  Accordion,
  AccordionDetails,
  AccordionSummary,
  Alert,
  Box,
  Chip,
  LinearProgress,
  TextField,
} from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { getProvisionChange, type Comparison, type Passage } from '@traffic-law/api/packs';
import { useState } from 'react';
import { staffApi } from '../../api/staffApi.ts';
import { SERIF } from '../../shell/theme.ts';
import { Paged } from './Paged.tsx';
import { PlainTable } from './PlainTable.tsx';

const KINDS = {
  added: { label: 'Нова', color: 'success' },
  amended: { label: 'Змінено', color: 'default' },
  repealed: { label: 'Втратила чинність', color: 'warning' },
  removed: { label: 'Зникла з тексту', color: 'error' },
} as const;

const MARKS = {
  removed: { component: 'del', sx: { color: 'error.main' } },
  added: { component: 'ins', sx: { color: 'success.main' } },
} as const;

const side = (passage: Passage, marked: keyof typeof MARKS) => (
  <Box sx={{ fontFamily: SERIF, fontSize: '1rem', whiteSpace: 'pre-wrap' }}>
    {passage.map(({ text, change }, at) =>
      change === 'same'
        ? text
        : change === marked && (
            <Box key={at} {...MARKS[marked]}>
              {text}
            </Box>
          ),
    )}
  </Box>
);

function SideBySide({ against, ...input }: { id: string; against: string; provision: string }) {
  const { data, error } = useQuery({
    queryKey: ['change', input, against],
    queryFn: () => staffApi.call(getProvisionChange, input),
    staleTime: Infinity,
  });
  if (!data)
    return error ? (
      <Alert severity="error">{error.message}</Alert>
    ) : (
      <LinearProgress aria-label="Завантаження" />
    );
  return (
    <PlainTable
      heads={['Було', 'Стало']}
      rows={data.map((passage) => [side(passage, 'removed'), side(passage, 'added')])}
    />
  );
}

export function ProvisionChanges({ packId, against, provisions }: Comparison & { packId: string }) {
  const [query, setQuery] = useState('');
  const words = query.toLowerCase().split(/\s+/);
  const found = provisions.filter(({ id, citation, title, kind }) =>
    words.every((word) => `${id} ${citation} ${title} ${KINDS[kind].label}`.toLowerCase().includes(word)),
  );
  return (
    <>
      <TextField
        label="Знайти серед змін"
        value={query}
        onChange={(event) => setQuery(event.target.value)}
        sx={{ maxWidth: 400 }}
      />
      <Paged
        key={query}
        rows={found}
        empty={query ? 'Нічого не знайдено. Змініть запит.' : 'Статті не змінилися.'}
      >
        {(page) =>
          page.map(({ id, kind, citation, title }) => (
            <Accordion
              key={id}
              disableGutters
              square
              elevation={0}
              slotProps={{ transition: { unmountOnExit: true } }}
            >
              <AccordionSummary expandIcon={<ExpandIcon />}>
                <Box component="span" sx={{ flex: 1, mr: 2 }}>
                  <b>{citation}</b> {title}
                </Box>
                <Chip component="span" size="small" {...KINDS[kind]} />
              </AccordionSummary>
              <AccordionDetails>
                <SideBySide id={packId} against={against.id} provision={id} />
              </AccordionDetails>
            </Accordion>
          ))
        }
      </Paged>
    </>
  );
}
