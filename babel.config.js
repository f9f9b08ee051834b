const path = require('node:path');

const APP_PATHS = ['App.tsx', 'src', 'core'].map((name) => path.join(__dirname, name));

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Metro's inline requires skip default imports, so every screen would load at launch.
      test: (fileName = '') => APP_PATHS.some((appPath) => fileName.startsWith(appPath)),
      presets: [
        ['babel-preset-expo', { lazyImports: () => true, disableImportExportTransform: false }],
      ],
    },
  ],
};
