import type { Feature } from '../../navigation/routes';
import { ChecklistScreen } from './ChecklistScreen';

export const feature: Feature = {
  screens: {
    Checklist: { path: 'tools/checklist', tab: 'Tools', premium: true, component: () => ChecklistScreen },
  },
};
