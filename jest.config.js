const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Fixed, and away from UTC so that a test notices a confusion of local time with UTC.
process.env.TZ = 'America/New_York';

const ESM_PACKAGES = 'firebase|@firebase|@shopify/flash-list|p-limit|yocto-queue';
const [packagesPattern, ...otherPatterns] = transformIgnorePatterns;

function createProject(platform, otherPlatform) {
  const babelOptions = {
    // Packages load on first use, as in the app, so a test does not compile those it never reaches.
    presets: [['babel-preset-expo', { lazyImports: true }]],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    // A test file whose name starts with a platform's runs on that platform alone.
    testPathIgnorePatterns: ['/node_modules/', `/${otherPlatform}[^/]*$`],
    modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/backend/dist'],
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/mockNativeModules.js'],
    // It registers jest hooks as it loads, so it cannot load on first use.
    setupFilesAfterEnv: ['@testing-library/react-native'],
    clearMocks: true,
    transform: { '\\.(mjs|[jt]sx?)$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [
      packagesPattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [createProject('ios', 'android'), createProject('android', 'ios')],
};
