import type { Feature } from '../../navigation/routes';
import { FabulaScreen } from './FabulaScreen';
import { FabulasScreen } from './FabulasScreen';

export const feature: Feature = {
  screens: {
    Fabulas: { path: 'fabulas', tab: 'Library', component: () => FabulasScreen },
    Fabula: { path: 'fabulas/:id', tab: 'Library', component: () => FabulaScreen },
  },
};
