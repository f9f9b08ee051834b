import type { ExpoConfig } from 'expo/config';

function readRequiredSetting(name: string, environment = process.env): string {
  const value = environment[name];
  if (!value) throw new Error(`${name} is not set. See docs/releasing.md.`);
  return value;
}

const APPLICATION_ID = 'app.soldbell';
const BRAND_NAVY = '#1E3A8A';

const config: ExpoConfig = {
  name: 'Soldbell',
  slug: 'soldbell',
  scheme: 'soldbell',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_NAVY },
    // Expo's template asks for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND_NAVY },
    ],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    'expo-web-browser',
    './plugins/withRowStorageSize',
  ],
  extra: {
    firebase: {
      apiKey: readRequiredSetting('SOLDBELL_FIREBASE_API_KEY'),
      projectId: readRequiredSetting('SOLDBELL_FIREBASE_PROJECT_ID'),
      functionsUrl: readRequiredSetting('SOLDBELL_FUNCTIONS_URL'),
    },
  },
};

export default config;
