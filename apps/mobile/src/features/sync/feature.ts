import { useEffect } from 'react';
import type { Feature } from '../../navigation/routes';
import { BackupScreen } from './BackupScreen';
import { JoinScreen } from './JoinScreen';
import { keepInSync } from './schedule';
import { SyncScreen } from './SyncScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Sync: object;
    /** Takes no code: a parameter would be part of a URL. */
    JoinSync: object;
    Backup: object;
  }
}

function Background(): null {
  useEffect(() => keepInSync(), []);
  return null;
}

export const feature: Feature = {
  screens: {
    Sync: { path: 'profile/sync', tab: 'Profile', component: () => SyncScreen },
    JoinSync: { path: 'profile/sync/join', tab: 'Profile', component: () => JoinScreen },
    Backup: { path: 'profile/backup', tab: 'Profile', component: () => BackupScreen },
  },
  Background,
};
