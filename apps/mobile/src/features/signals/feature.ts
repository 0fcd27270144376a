import type { Feature } from '../../navigation/routes';
import { SignalFormScreen } from './SignalFormScreen';
import { SignalsBackground } from './SignalsBackground';
import { SignalScreen } from './SignalScreen';
import { SignalsScreen } from './SignalsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Signals: object;
    Signal: { id: string };
  }
}

export const feature: Feature = {
  screens: {
    Signals: { path: 'profile/signals', tab: 'Profile', component: () => SignalsScreen },
    SignalForm: { path: 'profile/signals/new', tab: 'Profile', component: () => SignalFormScreen },
    Signal: { path: 'profile/signals/:id', tab: 'Profile', component: () => SignalScreen },
  },
  Background: SignalsBackground,
};
