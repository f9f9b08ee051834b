import type { ExpoConfig } from 'expo/config';

function readRequiredSetting(name: string, environment = process.env): string {
  const value = environment[name];
  if (!value) throw new Error(`${name} is not set. See docs/releasing.md.`);
  return value;
}

function readFirebaseSettings() {
  const settings = {
    apiKey: readRequiredSetting('SOLDBELL_FIREBASE_API_KEY'),
    projectId: readRequiredSetting('SOLDBELL_FIREBASE_PROJECT_ID'),
    functionsUrl: readRequiredSetting('SOLDBELL_FUNCTIONS_URL'),
  };
  if (!settings.functionsUrl.startsWith('https://')) {
    throw new Error('SOLDBELL_FUNCTIONS_URL must start with https://.');
  }
  return settings;
}

// A development build is a separate app, which loads its code from `npm run dev -- --lan`.
const IS_DEVELOPMENT_BUILD = process.env.SOLDBELL_VARIANT === 'development';
const APPLICATION_ID = IS_DEVELOPMENT_BUILD ? 'app.soldbell.dev' : 'app.soldbell';
const BRAND_NAVY = '#1E3A8A';
const ANDROID_WIDGET_REDRAW_MS = 30 * 60 * 1000;

const ORDERS_WIDGET = { name: 'TodayOrders', description: 'Today’s orders in all marketplaces.' };
const SALES_WIDGET = { name: 'TodaySales', description: 'Today’s sales, one line per currency.' };

const IOS_WIDGETS = [
  {
    ...ORDERS_WIDGET,
    displayName: 'Orders',
    ios: { supportedFamilies: ['systemSmall', 'accessoryCircular', 'accessoryRectangular'] },
  },
  {
    ...SALES_WIDGET,
    displayName: 'Sales',
    ios: { supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryRectangular'] },
  },
];

const ANDROID_WIDGETS = [
  { ...ORDERS_WIDGET, label: 'Orders', previewImage: './assets/widget-orders.png' },
  { ...SALES_WIDGET, label: 'Sales', previewImage: './assets/widget-sales.png' },
].map((widget) => ({
  ...widget,
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 2,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: ANDROID_WIDGET_REDRAW_MS,
}));

const UNUSED_ANDROID_PERMISSIONS = [
  // From Expo's template, expo-file-system and expo-image.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // From NetInfo, for the Wi-Fi network's name.
  'android.permission.ACCESS_WIFI_STATE',
  // From androidx.biometric, a dependency of expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // From WorkManager. Neither the background sync nor the widgets run in the foreground.
  'android.permission.FOREGROUND_SERVICE',
  // From expo-application, a dependency of expo-auth-session.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const config: ExpoConfig = {
  name: IS_DEVELOPMENT_BUILD ? 'Soldbell Dev' : 'Soldbell',
  slug: 'soldbell',
  scheme: 'soldbell',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Android needs no counterpart: its template allows plain HTTP in debug builds only.
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: IS_DEVELOPMENT_BUILD } },
    privacyManifests: {
      // The widgets' timeline is in the app group's UserDefaults, which expo-widgets leaves undeclared.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_NAVY },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND_NAVY },
    ],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    'expo-web-browser',
    'expo-background-task',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: IOS_WIDGETS,
      },
    ],
    ['react-native-android-widget', { widgets: ANDROID_WIDGETS }],
    './plugins/withPrivateWidgetImages',
    './plugins/withRowStorageSize',
    './plugins/withSaleSound',
    './plugins/withoutAndroidBackup',
  ],
  extra: IS_DEVELOPMENT_BUILD ? {} : { firebase: readFirebaseSettings() },
};

export default config;
