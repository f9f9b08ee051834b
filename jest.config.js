const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = 'firebase|@firebase|@shopify/flash-list|p-limit|yocto-queue';
const [packagesPattern, ...otherPatterns] = transformIgnorePatterns;

function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/backend/dist'],
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/mockNativeModules.js'],
    transform: { '\\.(mjs|[jt]sx?)$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [
      packagesPattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = { testTimeout: 180_000, projects: ['ios', 'android'].map(createProject) };
