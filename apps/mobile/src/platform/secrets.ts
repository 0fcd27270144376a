import * as SecureStore from 'expo-secure-store';

// Readable in the background once the phone has been unlocked, and never restored onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Short texts in the keychain or keystore. A name holds only letters, digits, dots and dashes. */
export const secrets = {
  get: (name: string): Promise<string | null> => SecureStore.getItemAsync(name, OPTIONS),
  set: (name: string, value: string): Promise<void> => SecureStore.setItemAsync(name, value, OPTIONS),
  remove: (name: string): Promise<void> => SecureStore.deleteItemAsync(name, OPTIONS),
};
