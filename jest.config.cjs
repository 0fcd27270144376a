const expoPreset = require('jest-expo/jest-preset');

/** Packages that ship only ES modules, which jest has to compile. */
const esmOnly = [
  '@noble',
  '@scure',
  'htmlparser2',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
  'entities',
  'expo-server-sdk',
];

const nodeProject = {
  displayName: 'node',
  roots: ['<rootDir>/packages', '<rootDir>/apps/server', '<rootDir>/apps/console', '<rootDir>/scripts'],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.m?[jt]s$': '@swc/jest' },
  transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${esmOnly.join('|')})/)`],
};

const [expoIgnores, ...otherIgnores] = expoPreset.transformIgnorePatterns;

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: '<rootDir>/apps/mobile',
  testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
  setupFiles: ['<rootDir>/jest.setup.js'],
  transformIgnorePatterns: [
    expoIgnores.replace('(?!(', '(?!(@shopify/flash-list|@noble|@scure|'),
    ...otherIgnores,
  ],
});

module.exports = {
  projects: [nodeProject, phoneProject('ios'), phoneProject('android')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
};
