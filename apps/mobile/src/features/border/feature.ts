import type { Feature } from '../../navigation/routes';
import { BorderScreen } from './BorderScreen';

export const feature: Feature = {
  screens: { Border: { path: 'tools/border', tab: 'Tools', premium: true, component: () => BorderScreen } },
};
