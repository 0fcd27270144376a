import type { Feature } from '../../navigation/routes';
import { ToolsScreen } from './ToolsScreen';

export const feature: Feature = {
  screens: { Tools: { path: 'tools', tab: 'Tools', component: () => ToolsScreen } },
};
