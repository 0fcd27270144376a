import type { Feature } from '../../navigation/routes';
import { ProfileScreen } from './ProfileScreen';

export const feature: Feature = {
  screens: { Profile: { path: 'profile', tab: 'Profile', component: () => ProfileScreen } },
};
