import { Platform } from 'react-native';
import { CloudKVStorage, CloudStorage } from 'react-native-cloud-storage';
import type { Cloud } from './cloud.types';

// The key-value store holds 1 MB in all and is not meant for personal data, so it only carries this signal.
const SIGNAL = 'changed';

const iCloud = (): Cloud => ({
  // Its default scope is the app's own container, which the Files app does not show.
  files: CloudStorage,
  isAvailable: () => CloudStorage.isCloudAvailable(),
  announce() {
    // Without the signal, other devices still find the file when they next look.
    CloudKVStorage.setItem(SIGNAL, String(Date.now())).catch((error) =>
      console.warn('No iCloud signal', error),
    );
  },
  watch(listener) {
    const account = CloudStorage.getDefaultInstance();
    account.subscribeToCloudAvailability(listener);
    CloudKVStorage.subscribeToExternalChanges(listener);
    return () => {
      account.unsubscribeFromCloudAvailability(listener);
      CloudKVStorage.unsubscribeFromExternalChanges(listener);
    };
  },
});

export const cloud: Cloud | null = Platform.OS === 'ios' ? iCloud() : null;
