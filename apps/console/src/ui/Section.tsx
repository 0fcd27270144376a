import { Box, Typography } from '@mui/material';
import type { ReactNode } from 'react';

/** A named part of a page, opened by a heavy rule as in the app. */
export const Section = ({ title, children }: { title: string; children: ReactNode }) => (
  <Box component="section" aria-label={title} sx={{ mb: 3, minWidth: 0, overflowWrap: 'anywhere' }}>
    <Typography variant="overline" component="h2" sx={{ fontWeight: 600, borderBottom: 2, mb: 1.5 }}>
      {title}
    </Typography>
    {children}
  </Box>
);
