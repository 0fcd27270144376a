import type { Services } from '../../../resource.ts';
import type { AppStore } from '../appStore.ts';
import type { Ledger } from '../ledger.ts';
import type { AppleSettings } from '../settings.ts';
import { appleStore } from './appleStore.ts';
import { appleEnvironments } from './environments.ts';
import { addAppleNotifications } from './notifications.ts';

export function openAppleStore(services: Services, settings: AppleSettings, ledger: Ledger): AppStore {
  const environments = appleEnvironments(settings);
  addAppleNotifications(services, environments, ledger);
  return appleStore(environments);
}
