const ESM_PACKAGES = 'firebase|@firebase|@shopify/flash-list|p-limit|yocto-queue';

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [ignorePattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/backend/dist'],
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/mockNativeModules.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      ignorePattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = { testTimeout: 180_000, projects: ['ios', 'android'].map(createProject) };
