import type { Feature } from '../../navigation/routes';
import { FinesScreen } from './list/FinesScreen';
import { FineScreen } from './page/FineScreen';
import { SpeedingScreen } from './speeding/SpeedingScreen';
import { catalogueList } from './useCatalogue';

declare module '../../navigation/routes' {
  interface Routes {
    Speeding: object;
  }
}

export const feature: Feature = {
  lists: () => [catalogueList],
  screens: {
    Fines: { path: 'fines', tab: 'Library', component: () => FinesScreen },
    Fine: { path: 'fines/offence', tab: 'Library', component: () => FineScreen },
    Speeding: { path: 'fines/speeding', tab: 'Library', component: () => SpeedingScreen },
  },
};
