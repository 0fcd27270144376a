import type { Feature } from '../../navigation/routes';
import { FabulaScreen } from './FabulaScreen';
import { FabulasScreen } from './FabulasScreen';
import { topicList, wordingList } from './lists';

export const feature: Feature = {
  lists: () => [wordingList, topicList],
  screens: {
    Fabulas: { path: 'fabulas', tab: 'Library', component: () => FabulasScreen },
    Fabula: { path: 'fabulas/:id', tab: 'Library', component: () => FabulaScreen },
  },
};
