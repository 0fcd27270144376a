import type { OAuth2ClientOptions } from 'google-auth-library';
import { STORE_TIMEOUT_MS } from '../appStore.ts';

/** Google's library has this address built in, with no setting for it. */
const BUILT_IN_TOKEN_URL = 'https://oauth2.googleapis.com/token';

export const transportTo = (tokenUrl: string): OAuth2ClientOptions['transporterOptions'] => ({
  timeout: STORE_TIMEOUT_MS,
  fetchImplementation: (url, init) => fetch(String(url) === BUILT_IN_TOKEN_URL ? tokenUrl : url, init),
  // Node's fetch would ignore the proxy agent that the library loads.
  noProxy: [/./],
});
