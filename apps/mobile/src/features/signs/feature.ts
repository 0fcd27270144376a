import type { Feature } from '../../navigation/routes';
import { SignScreen } from './SignScreen';
import { SignsScreen } from './SignsScreen';
import { pictureList, signList } from './lists';

export const feature: Feature = {
  lists: () => [signList, pictureList],
  screens: {
    Signs: { path: 'signs', tab: 'Library', component: () => SignsScreen },
    Sign: { path: 'signs/:id', tab: 'Library', component: () => SignScreen },
  },
};
