import type { Services } from '../../../resource.ts';
import type { AppStore } from '../appStore.ts';
import type { Ledger } from '../ledger.ts';
import type { GoogleSettings } from '../settings.ts';
import { addGoogleNotifications } from './notifications.ts';
import { playStore } from './playStore.ts';

export function openPlayStore(services: Services, settings: GoogleSettings, ledger: Ledger): AppStore {
  addGoogleNotifications(services, settings, ledger);
  // Not marked `outside`: giving the server a key is telling it to reach Google.
  services.jobs.add({
    name: 'acknowledge-purchases',
    schedule: '*/10 * * * *',
    async run({ signal }) {
      const { done, failed } = await ledger.acknowledgeOwed(signal);
      if (failed > 0) throw new Error(`Не підтверджено покупок: ${failed}`);
      return `Підтверджено: ${done}`;
    },
  });
  return playStore(settings);
}
