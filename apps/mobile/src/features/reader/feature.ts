import type { Feature } from '../../navigation/routes';
import { ReaderScreen } from './ReaderScreen';

export const feature: Feature = {
  screens: { Reader: { path: 'law/:id', tab: 'Library', component: () => ReaderScreen } },
};
