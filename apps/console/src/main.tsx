import './api/validation.ts';
import { createRoot } from 'react-dom/client';
import { Console } from './shell/Console.tsx';

const root = document.getElementById('root');
if (root) createRoot(root).render(<Console />);
