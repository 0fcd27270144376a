import type { Feature } from '../../navigation/routes';
import { ActScreen } from './ActScreen';
import { CollectionScreen } from './CollectionScreen';
import { LibraryScreen } from './LibraryScreen';

export const feature: Feature = {
  screens: {
    Library: { path: 'library', tab: 'Library', component: () => LibraryScreen },
    Collection: { path: 'library/:id', tab: 'Library', component: () => CollectionScreen },
    Act: { path: 'act/:id', tab: 'Library', component: () => ActScreen },
  },
};
