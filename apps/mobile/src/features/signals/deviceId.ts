import { randomUUID } from 'expo-crypto';
import { secrets } from '../../platform/secrets';

const NAME = 'device-id';

/** Null until the first signal is sent: till then the server has no reason to hear from this device. */
export const knownDeviceId = (): Promise<string | null> => secrets.get(NAME);

export async function ensureDeviceId(): Promise<string> {
  const known = await knownDeviceId();
  if (known) return known;
  const made = randomUUID();
  await secrets.set(NAME, made);
  return made;
}
