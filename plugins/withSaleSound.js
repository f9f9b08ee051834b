const { copyFileSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');
const { writeAndroidResource } = require('./writeAndroidResource');

const SOUND_FILE_NAME = 'sale.wav';
const SOUND_PATH = path.join(__dirname, '../assets', SOUND_FILE_NAME);

// Only a push names the sound, so the resource shrinker would remove it as unused.
const KEEP_RULE = `<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@raw/sale" />
`;

function withIosSound(config) {
  return withXcodeProject(config, (projectConfig) => {
    const { platformProjectRoot, projectName } = projectConfig.modRequest;
    const filepath = `${projectName}/${SOUND_FILE_NAME}`;
    copyFileSync(SOUND_PATH, path.join(platformProjectRoot, filepath));
    if (!projectConfig.modResults.hasFile(filepath)) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName: projectName,
        isBuildFile: true,
        project: projectConfig.modResults,
      });
    }
    return projectConfig;
  });
}

function withAndroidSound(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      writeAndroidResource(modConfig, `raw/${SOUND_FILE_NAME}`, readFileSync(SOUND_PATH));
      writeAndroidResource(modConfig, 'raw/sale_keep.xml', KEEP_RULE);
      return modConfig;
    },
  ]);
}

/** Bundles the sale sound where each system looks for a notification's sound. */
module.exports = function withSaleSound(config) {
  return withAndroidSound(withIosSound(config));
};
