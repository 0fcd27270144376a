import { Chip, Typography } from '@mui/material';
import type { EntryRow } from '@traffic-law/api/editing';
import { Moment } from '../../ui/Moment.tsx';

export function Origin({ origin, editedAt, editedBy }: EntryRow) {
  return (
    <Typography component="div" variant="body2" sx={{ color: 'text.secondary' }}>
      {origin === 'file' ? (
        'Вихідний текст'
      ) : (
        <>
          <Chip
            color="warning"
            size="small"
            label={origin === 'added' ? 'Додано редакцією' : 'Змінено редакцією'}
          />{' '}
          {editedBy}, <Moment at={editedAt} />
        </>
      )}
    </Typography>
  );
}
