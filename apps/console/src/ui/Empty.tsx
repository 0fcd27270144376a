import { Typography } from '@mui/material';

export const Empty = ({ children }: { children: string }) => (
  <Typography sx={{ p: 3, color: 'text.secondary' }}>{children}</Typography>
);
