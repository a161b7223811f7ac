// Without this, the global fetch is Expo's stub and axios gets empty responses.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'UTC';

const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@notifee',
  'victory-native',
  'd3-',
  'internmap',
  'flatbush',
];

function createProject(platform) {
  const babelOptions = {
    configFile: require.resolve('./mobile/babel.config.js'),
    caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/test'],
    testMatch: ['<rootDir>/{mobile,test/app,test/acceptance}/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/support/jest/environment.cjs',
    setupFiles: ['<rootDir>/test/support/jest/mockNativeModules.cjs'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/jest/configureTestingLibrary.ts',
      '<rootDir>/test/support/configureFastCheck.ts',
    ],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${transformedPackages.join('|')})`,
      '/react-native-(reanimated|worklets)/plugin/',
      '/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // A worker keeps part of the app's modules from each test file that it has run.
  workerIdleMemoryLimit: '2GB',
  projects: [createProject('ios'), createProject('android')],
};
