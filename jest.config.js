const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  '@expo',
  'standard-navigation',
  'supercluster',
  'kdbush',
  'fast-check',
  'pure-rand',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test', '<rootDir>/modules'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Screens (`.test.tsx`) and native adapters run once per platform. */
function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/src/platform/native/**/*.test.ts'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/common.ts', '<rootDir>/test/setup/reactNative.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/platform/native/'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/common.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
