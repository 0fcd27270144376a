import type { Feature } from '../../navigation/routes';
import { SearchScreen } from './SearchScreen';

export const feature: Feature = {
  screens: { Search: { path: 'search', tab: 'Search', component: () => SearchScreen } },
};
