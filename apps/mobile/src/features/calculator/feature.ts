import type { Feature } from '../../navigation/routes';
import { CalculatorScreen } from './CalculatorScreen';

export const feature: Feature = {
  screens: {
    Calculator: { path: 'tools/calculator', tab: 'Tools', premium: true, component: () => CalculatorScreen },
  },
};
