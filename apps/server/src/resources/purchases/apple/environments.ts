import { createPrivateKey, X509Certificate } from 'node:crypto';
import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import fetch from 'node-fetch';
import { STORE_TIMEOUT_MS } from '../appStore.ts';
import { readSettingFile, type AppleSettings } from '../settings.ts';

export interface AppleEnvironment {
  name: Environment;
  client: AppStoreServerAPIClient;
  /** For what Apple has just signed. */
  verifier: SignedDataVerifier;
  /** Judges certificates as of the signing: a phone may hold a transaction for longer than its certificate lasts. */
  receiptVerifier: SignedDataVerifier;
}

/** Apple's client has its address built in and no time limit; this method is its hook for both. */
const clientAt = (url: string) =>
  class extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      path: string,
      query: URLSearchParams,
      method: string,
      body: string | Buffer | undefined,
      headers: Record<string, string>,
    ) {
      return fetch(new URL(`${path}?${query}`, url).href, {
        method,
        body,
        headers,
        timeout: STORE_TIMEOUT_MS,
      });
    }
  };

/** The environments that the settings allow. A request has no say in them. */
export function appleEnvironments(settings: AppleSettings): AppleEnvironment[] {
  const { APP_ID, APPLE_APP_ID, APPLE_KEY_ID, APPLE_ISSUER_ID } = settings;
  const key = readSettingFile('APPLE_KEY_FILE', settings.APPLE_KEY_FILE, (bytes) =>
    String(createPrivateKey(bytes).export({ type: 'pkcs8', format: 'pem' })),
  );
  const roots = settings.APPLE_ROOT_FILES.map((path) =>
    readSettingFile('APPLE_ROOT_FILES', path, (bytes) => new X509Certificate(bytes).raw),
  );
  return settings.APPLE_ENVIRONMENTS.map((allowed) => {
    const live = allowed === 'Production';
    const name = live ? Environment.PRODUCTION : Environment.SANDBOX;
    const Client = clientAt(live ? settings.APPLE_API_URL : settings.APPLE_SANDBOX_API_URL);
    return {
      name,
      client: new Client(key, APPLE_KEY_ID, APPLE_ISSUER_ID, APP_ID, name),
      verifier: new SignedDataVerifier(roots, settings.APPLE_REVOCATION_CHECKS, name, APP_ID, APPLE_APP_ID),
      receiptVerifier: new SignedDataVerifier(roots, false, name, APP_ID, APPLE_APP_ID),
    };
  });
}

/** What `read` gives in the first environment whose checks the data passes; null if it passes none. */
export async function inAnyEnvironment<T>(
  environments: readonly AppleEnvironment[],
  read: (environment: AppleEnvironment) => Promise<T>,
): Promise<T | null> {
  for (const environment of environments) {
    try {
      return await read(environment);
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw error;
    }
  }
  return null;
}
