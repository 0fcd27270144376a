import type { Feature } from '../../navigation/routes';
import { StandardsScreen } from './StandardsScreen';

export const feature: Feature = {
  screens: {
    Standards: { path: 'tools/standards', tab: 'Tools', premium: true, component: () => StandardsScreen },
  },
};
