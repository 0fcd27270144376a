import { Box, Typography } from '@mui/material';
import { LoginForm } from 'react-admin';

export const SignIn = () => (
  <Box component="main" sx={{ maxWidth: 360, mx: 'auto', pt: '16vh', px: 2 }}>
    <Typography variant="h4" component="h1" sx={{ pb: 1, borderBottom: 2 }}>
      Редакція
    </Typography>
    <Typography sx={{ my: 2, color: 'text.secondary' }}>
      Тексти довідника та відповіді на сигнали користувачів.
    </Typography>
    <LoginForm sx={{ '& .RaLoginForm-content': { width: 'auto', p: 0 } }} />
  </Box>
);
