import type { Feature } from '../../navigation/routes';
import { VinScreen } from './VinScreen';

export const feature: Feature = {
  screens: { Vin: { path: 'tools/vin', tab: 'Tools', premium: true, component: () => VinScreen } },
};
