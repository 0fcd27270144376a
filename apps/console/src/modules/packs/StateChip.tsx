import { Chip } from '@mui/material';
import type { PackRow } from '@traffic-law/api/packs';

const STATES = {
  draft: { label: 'Чернетка', color: 'warning' },
  published: { label: 'Опубліковано', color: 'success' },
  former: { label: 'Попередній', color: 'default' },
} as const;

export const StateChip = ({ state }: Pick<PackRow, 'state'>) => <Chip {...STATES[state]} />;
