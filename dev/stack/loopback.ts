/** Without these, Google's libraries ask the cloud metadata server for credentials. */
export const METADATA_OPT_OUT = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: '127.0.0.1:9',
};

/** Turns off the update checks and telemetry of the Firebase and Expo CLIs. */
export const OFFLINE_ENVIRONMENT = {
  ...METADATA_OPT_OUT,
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
