import type { Feature } from '../../navigation/routes';
import { SignScreen } from './SignScreen';
import { SignsScreen } from './SignsScreen';

export const feature: Feature = {
  screens: {
    Signs: { path: 'signs', tab: 'Library', component: () => SignsScreen },
    Sign: { path: 'signs/:id', tab: 'Library', component: () => SignScreen },
  },
};
