const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB by default, which a large seller's product rows exceed. */
module.exports = function withRowStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY),
      { type: 'property', key: SIZE_PROPERTY, value: '256' },
    ];
    return gradleConfig;
  });
};
