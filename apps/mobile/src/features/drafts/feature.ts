import type { Feature } from '../../navigation/routes';
import { DraftScreen } from './DraftScreen';
import { DraftsScreen } from './DraftsScreen';

export const feature: Feature = {
  screens: {
    Drafts: { path: 'tools/drafts', tab: 'Tools', premium: true, component: () => DraftsScreen },
    Draft: { path: 'tools/draft', tab: 'Tools', premium: true, component: () => DraftScreen },
  },
};
