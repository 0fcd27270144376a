import UploadIcon from '@mui/icons-material/UploadFileOutlined';
import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
  Typography,
} from '@mui/material';
import { feedEndpoints, MAX_CORRECTIONS } from '@traffic-law/api/feeds';
import { useState, type ChangeEvent } from 'react';
import { useLogoutIfAccessDenied, useRefresh } from 'react-admin';
import { staffApi } from '../../api/staffApi.ts';
import { useFeedView } from './feedViews.ts';

function ImportDialog({ onClose }: { onClose: () => void }) {
  const { feed, fields, importAdvice } = useFeedView();
  const [outcome, setOutcome] = useState<{
    severity: 'info' | 'success' | 'warning' | 'error';
    text: string;
  }>();
  const refresh = useRefresh();
  const logoutIfDenied = useLogoutIfAccessDenied();

  async function send({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (!file) return;
    setOutcome({ severity: 'info', text: 'Надсилаємо…' });
    try {
      const { added, changed, same, ignoredColumns } = await staffApi.upload(
        feedEndpoints(feed).import,
        {},
        file,
      );
      const text = `Додано: ${added}. Виправлено: ${changed}. Без змін: ${same}.`;
      setOutcome(
        ignoredColumns.length > 0
          ? {
              severity: 'warning',
              text: `${text}\nПропущено невідомі стовпці: ${ignoredColumns.join(', ')}.`,
            }
          : { severity: 'success', text },
      );
      refresh();
    } catch (error) {
      if (!(await logoutIfDenied(error))) setOutcome({ severity: 'error', text: (error as Error).message });
    }
    // Lets the same file be chosen again once it is mended.
    target.value = '';
  }

  return (
    <Dialog open onClose={onClose} aria-labelledby="import-title">
      <DialogTitle id="import-title">Імпорт рядків</DialogTitle>
      <DialogContent>
        <Stack spacing={2}>
          <Typography>
            Файл CSV або XLSX, до {MAX_CORRECTIONS} рядків. Заголовки стовпців, у будь-якому порядку:{' '}
            {fields.map(({ label }) => `«${label}»`).join(', ')}.
          </Typography>
          <Typography>{importAdvice} Якщо хоч в одному рядку є помилка, не зміниться нічого.</Typography>
          <input
            type="file"
            accept=".csv,.tsv,.txt,.xlsx"
            aria-label="Файл"
            disabled={outcome?.severity === 'info'}
            onChange={send}
          />
          {outcome && (
            <Alert severity={outcome.severity} sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
              {outcome.text}
            </Alert>
          )}
        </Stack>
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>Закрити</Button>
      </DialogActions>
    </Dialog>
  );
}

export function ImportButton() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button size="small" startIcon={<UploadIcon />} onClick={() => setOpen(true)}>
        Імпорт
      </Button>
      {open && <ImportDialog onClose={() => setOpen(false)} />}
    </>
  );
}
