import { serverTransport } from '@traffic-law/api/sync';
import { cloudTransport, keysOf, type Transport } from '@traffic-law/core/sync';
import { randomUUID } from 'expo-crypto';
import { api } from '../../data/api';
import { definePreference } from '../../data/personal';
import { randomBytes } from '../../platform/random';
import { cloud } from '../../platform/cloud';
import { secrets } from '../../platform/secrets';

const CODE = 'sync-code';
const PHONE = 'sync-phone';

export const savedCode = {
  get: (): Promise<string | null> => secrets.get(CODE),
  set: (code: string): Promise<void> => secrets.set(CODE, code),
  remove: (): Promise<void> => secrets.remove(CODE),
};

export const usesICloud = definePreference('usesICloud', true);
const installation = definePreference<string | null>('syncInstallation', null);

const shortId = () => randomUUID().slice(0, 8);

/**
 * The keychain outlives a reinstall, and the store is restored onto new phones. A name drawn from both is new
 * in either case, so no installation writes over another's file.
 */
async function cloudFileName(): Promise<string> {
  const known = await secrets.get(PHONE);
  const phone = known ?? shortId();
  if (!known) await secrets.set(PHONE, phone);
  if (!installation.get()) await installation.set(shortId());
  return `${phone}-${installation.get()}`;
}

export const spaceTransport = (code: string): Transport => serverTransport(api, keysOf(code, randomBytes));

/** A space if this device is in one, else iCloud where there is one, else nothing. */
export async function transportFor(code: string | null): Promise<Transport | null> {
  if (code) return spaceTransport(code);
  if (!cloud || !usesICloud.get() || !(await cloud.isAvailable())) return null;
  return cloudTransport(cloud.files, await cloudFileName(), cloud.announce);
}
