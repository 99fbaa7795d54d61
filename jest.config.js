const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const SOURCE_CONFIG = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(build|dist)/'],
};
const NODE_TEST_DIRECTORIES = [
  '<rootDir>/functions/',
  '<rootDir>/test/rules/',
  '<rootDir>/test/functions/',
];

/** Creates a project that runs the tests in `testMatch` as on `platform`, without emulators. */
function createAppProject(displayName, platform, testMatch) {
  return {
    ...SOURCE_CONFIG,
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: [testMatch],
    testPathIgnorePatterns: ['/node_modules/', ...NODE_TEST_DIRECTORIES],
    // The bottom sheet's worklets need the Babel plugin, as they get it from Metro.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@gorhom|'),
    ),
    resolver: '<rootDir>/test/setup/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeModules.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createAppProject('unit', 'ios', '**/*.test.ts'),
    createAppProject('ios', 'ios', '**/*.test.tsx'),
    createAppProject('android', 'android', '**/*.test.tsx'),
    {
      ...SOURCE_CONFIG,
      displayName: 'backend',
      testEnvironment: 'node',
      transform: {
        // Jest's CommonJS runtime cannot evaluate `import()`.
        '\\.ts$': [
          'babel-jest',
          { plugins: ['@babel/plugin-transform-dynamic-import'] },
        ],
      },
      testMatch: NODE_TEST_DIRECTORIES.map(
        (directory) => `${directory}**/*.test.ts`,
      ),
    },
  ],
};
