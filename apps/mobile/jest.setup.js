jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The bundled pack's files exist only during a phone build.
jest.mock('./src/platform/bundledPack', () => ({
  bundledAsset: 1,
  bundledManifest: { version: 'bundled', checksum: 'b'.repeat(64), publishedAt: '2027-01-01T00:00:00.000Z' },
}));
