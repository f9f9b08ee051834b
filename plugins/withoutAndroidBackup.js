const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { writeAndroidResource } = require('./writeAndroidResource');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` no longer stops the transfer of data to a new phone. */
module.exports = function withoutAndroidBackup(config) {
  const configWithRules = withDangerousMod(config, [
    'android',
    (modConfig) => {
      writeAndroidResource(modConfig, 'xml/data_extraction_rules.xml', EXTRACTION_RULES);
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithRules, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });
};
