import type { Feature } from '../../navigation/routes';
import { PatternScreen } from './PatternScreen';
import { ShiftsScreen } from './ShiftsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    ShiftPattern: object;
  }
}

export const feature: Feature = {
  screens: {
    Shifts: { path: 'tools/shifts', tab: 'Tools', premium: true, component: () => ShiftsScreen },
    ShiftPattern: {
      path: 'tools/shifts/pattern',
      tab: 'Tools',
      premium: true,
      component: () => PatternScreen,
    },
  },
};
