import type { Feature } from '../../navigation/routes';
import { MemoScreen } from './MemoScreen';
import { MemosScreen } from './MemosScreen';

export const feature: Feature = {
  screens: {
    Memos: { path: 'memos', tab: 'Library', component: () => MemosScreen },
    Memo: { path: 'memos/:id', tab: 'Library', component: () => MemoScreen },
  },
};
