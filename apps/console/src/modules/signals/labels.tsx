import { Chip } from '@mui/material';
import type { SignalStatus, SignalType } from '@traffic-law/api/signals';

export const TYPES: Record<SignalType, string> = { error: 'Помилка', suggestion: 'Пропозиція' };

export const STATUSES: Record<SignalStatus, string> = {
  new: 'Новий',
  answered: 'Є відповідь',
  fixed: 'Виправлено',
  rejected: 'Відхилено',
};

const COLOURS = { new: 'primary', answered: 'warning', fixed: 'success', rejected: 'default' } as const;

export const StatusChip = ({ status }: { status: SignalStatus }) => (
  <Chip label={STATUSES[status]} color={COLOURS[status]} variant={status === 'new' ? 'filled' : 'outlined'} />
);
