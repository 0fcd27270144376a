type Environment = Record<string, string | undefined>;

/** Google's sample publisher: its ads are marked as tests and earn nothing. */
const TEST_PUBLISHER = 'ca-app-pub-3940256099942544';
export const TEST_AD_APPS = { ios: `${TEST_PUBLISHER}~1458002511`, android: `${TEST_PUBLISHER}~3347511713` };

/** Loopback, bare addresses and the names that are reserved for examples and tests. */
const NOT_PUBLIC = /^[^.]*$|^[\d.]+$|(^|\.)(localhost|local|test|invalid|example(\.(com|org|net))?)$/;

function addressFault(value: string): string | undefined {
  if (!URL.canParse(value) || new URL(value).protocol !== 'https:') return 'is not an https address';
  return NOT_PUBLIC.test(new URL(value).hostname) ? 'is not a public address' : undefined;
}

const adIdFault = (separator: '~' | '/') => (value: string) => {
  if (value.startsWith(TEST_PUBLISHER)) return 'is one of Google’s test ids';
  return new RegExp(`^ca-app-pub-\\d{16}${separator}\\d{10}$`).test(value)
    ? undefined
    : `is not of the form ca-app-pub-…${separator}…`;
};

const SETTINGS: Record<string, (value: string) => string | undefined> = {
  EXPO_PUBLIC_SERVER_URL: addressFault,
  EXPO_PUBLIC_TERMS_URL: addressFault,
  EXPO_PUBLIC_PRIVACY_URL: addressFault,
  ADMOB_IOS_APP_ID: adIdFault('~'),
  ADMOB_ANDROID_APP_ID: adIdFault('~'),
  EXPO_PUBLIC_ADMOB_IOS_BANNER_ID: adIdFault('/'),
  EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID: adIdFault('/'),
  EAS_PROJECT_ID: (value) =>
    /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(value) ? undefined : 'is not a UUID',
};

export const settingFaults = (env: Environment): string[] =>
  Object.entries(SETTINGS).flatMap(([name, faultOf]) => {
    const fault = env[name] ? faultOf(env[name]) : 'is not set';
    return fault ? `${name} ${fault}` : [];
  });

export function packFaults(manifest: { actsWithText: number } | null): string[] {
  if (!manifest) return ['No pack is bundled: run "npm run release"'];
  return manifest.actsWithText > 0
    ? []
    : ['The pack has no legal texts: set CORPUS_DIR, or build it from the portal'];
}

export function refuseIfAny(faults: string[]): void {
  if (faults.length > 0) throw new Error(['Not fit for a store (docs/release.md):', ...faults].join('\n- '));
}
