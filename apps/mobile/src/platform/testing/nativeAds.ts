/// <reference types="jest" />
import { TurboModuleRegistry } from 'react-native';

export const consentInfo = (canRequestAds: boolean, privacyOptions = 'REQUIRED'): object => ({
  status: 'OBTAINED',
  isConsentFormAvailable: true,
  canRequestAds,
  privacyOptionsRequirementStatus: privacyOptions,
});

/** The native half of react-native-google-mobile-ads, so that tests run the library's own JavaScript. */
export const nativeAds = {
  initialize: jest.fn(async () => []),
  requestInfoUpdate: jest.fn(async () => consentInfo(false)),
  loadAndShowConsentFormIfRequired: jest.fn(async () => consentInfo(true)),
  showPrivacyOptionsForm: jest.fn(async () => consentInfo(true)),
  getConsentInfo: jest.fn(async () => consentInfo(false)),
  getConstants: () => ({}),
  eventsNotifyReady: () => undefined,
  eventsAddListener: () => undefined,
  addListener: () => undefined,
  removeListeners: () => undefined,
};

export function installNativeAds(): void {
  const { getEnforcing } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation((name) =>
      /^RN(GoogleMobileAds|AppModule)/.test(name) ? nativeAds : getEnforcing(name),
    );
}
