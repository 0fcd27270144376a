import type { Feature } from '../../navigation/routes';
import { ChangesScreen } from './ChangesScreen';
import { UpdatesBackground } from './UpdatesBackground';

export const feature: Feature = {
  screens: { Changes: { path: 'library/changes', tab: 'Library', component: () => ChangesScreen } },
  Background: UpdatesBackground,
};
