// Packages that ship untranspiled source or ES modules only.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'gifted-charts-core',
  '@shopify/flash-list',
  '@exodus/bytes',
  'hucre',
];
const SCREEN_TESTS = ['<rootDir>/tests/(acceptance|screens)/**/*.test.ts?(x)'];

function createProject(platform, options) {
  // The React Compiler runs here as it does in the app, so that tests meet its memoization.
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
    ...options,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', ...options.moduleNameMapper },
  };
}

function createScreenProject(platform) {
  return createProject(platform, {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: SCREEN_TESTS,
    setupFiles: ['<rootDir>/tests/support/setup-decoder.ts', '<rootDir>/tests/support/setup-native-mocks.ts'],
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  });
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', {
      displayName: 'node',
      testEnvironment: 'node',
      testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      testPathIgnorePatterns: ['/tests/(acceptance|screens|browser)/'],
      setupFiles: ['<rootDir>/tests/support/setup-decoder.ts'],
    }),
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
