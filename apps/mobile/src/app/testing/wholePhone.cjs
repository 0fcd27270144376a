// Stand-ins for every native module that the whole app touches, on a phone with no network. Require it first.
const { execFileSync } = require('node:child_process');
const crypto = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { createPhone } = require('../../data/pack/testing/phone.cjs');
const { installNativeAds } = require('../../platform/testing/nativeAds');
require('../../platform/testing/nativeCloud');
const { nativeStore } = require('../../platform/testing/nativeStore');

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'traffic-law-phone-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));

execFileSync(process.execPath, ['--import', 'tsx', 'testing/smallPack.ts', folder], {
  cwd: path.join(__dirname, '../../../../..'),
});

const { modules } = createPhone(folder);
const listen = () => ({ remove: () => undefined });

jest.doMock('../../platform/bundledPack', () => ({
  bundledAsset: path.join(folder, 'pack.db'),
  bundledManifest: JSON.parse(fs.readFileSync(path.join(folder, 'manifest.json'), 'utf8')),
}));
jest.doMock('expo-file-system', () => modules['expo-file-system']);
jest.doMock('expo-sqlite', () => modules['expo-sqlite']);
jest.doMock('expo-asset', () => modules['expo-asset']);
jest.doMock('expo-font', () => ({ ...jest.requireActual('expo-font'), loadAsync: async () => undefined }));
jest.doMock('expo-crypto', () => ({
  ...modules['expo-crypto'],
  randomUUID: crypto.randomUUID,
  getRandomValues: crypto.randomFillSync,
}));
jest.doMock('expo-network', () => ({
  NetworkStateType: {},
  getNetworkStateAsync: async () => ({ type: 'NONE' }),
  addNetworkStateListener: listen,
}));
jest.doMock('expo-notifications', () => ({
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  getLastNotificationResponse: () => null,
  setNotificationHandler: () => undefined,
  addNotificationReceivedListener: listen,
  addNotificationResponseReceivedListener: listen,
}));
jest.doMock('expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  default: nativeStore,
  getNativeModule: () => nativeStore,
}));

// Nothing is laid out under jest, and a list draws no rows until it has a size.
const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: sized(800),
  measureFirstChildLayout: sized(800),
  measureItemLayout: sized(100),
}));

installNativeAds();
globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
