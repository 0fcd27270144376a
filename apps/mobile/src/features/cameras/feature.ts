import type { Feature } from '../../navigation/routes';
import { CamerasScreen } from './CamerasScreen';

export const feature: Feature = {
  screens: {
    Cameras: { path: 'tools/cameras', tab: 'Tools', premium: true, component: () => CamerasScreen },
  },
};
