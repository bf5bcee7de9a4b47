const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@reduxjs',
  'react-redux',
  'immer',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

function createNodeProject(displayName, testMatch) {
  return {
    ...sharedConfig,
    displayName,
    testMatch,
    testEnvironment: 'node',
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/device/'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios', isServer: true } }],
    },
    transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPropertyTests.ts'],
  };
}

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/test/{acceptance,screens}/**/*.test.tsx',
      '<rootDir>/src/services/device/**/*.test.{ts,tsx}',
    ],
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setupPropertyTests.ts',
      '<rootDir>/test/support/setupPlatformTests.ts',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxConcurrency: 3,
  workerIdleMemoryLimit: '2GB',
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{src,relay,dev}/**/*.test.ts',
      '<rootDir>/test/integration/**/*.test.ts',
    ]),
    createPlatformProject('ios'),
    createPlatformProject('android'),
    createNodeProject('e2e', ['<rootDir>/test/e2e/**/*.test.ts']),
  ],
};
