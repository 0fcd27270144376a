import type { Feature } from '../../navigation/routes';
import { Background } from './Background';
import { PaywallScreen } from './paywall/PaywallScreen';

export const feature: Feature = {
  screens: { Paywall: { path: 'premium', tab: 'Profile', component: () => PaywallScreen } },
  Background,
};
