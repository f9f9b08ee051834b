const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withMainApplication,
} = require('expo/config-plugins');

const PROVIDER_NAME = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const HOME_CATEGORY = 'android.intent.category.HOME';

// Merged into the library's own declaration. The system's launcher holds BIND_APPWIDGET.
const PROVIDER = {
  $: {
    'android:name': PROVIDER_NAME,
    'android:authorities': '${applicationId}.rnwidget.imageprovider',
    'android:exported': 'true',
    'android:readPermission': 'android.permission.BIND_APPWIDGET',
    'android:grantUriPermissions': 'true',
  },
};

const LAUNCHER_QUERY = {
  intent: [
    {
      action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
      category: [{ $: { 'android:name': HOME_CATEGORY } }],
    },
  ],
};

// A launcher that the user installed lacks that permission. A grant lasts until the next reboot.
const GRANT_TO_DEFAULT_LAUNCHER = `    packageManager.resolveActivity(
      android.content.Intent(android.content.Intent.ACTION_MAIN).addCategory(android.content.Intent.CATEGORY_HOME),
      android.content.pm.PackageManager.MATCH_DEFAULT_ONLY
    )?.let { launcher ->
      grantUriPermission(
        launcher.activityInfo.packageName,
        android.net.Uri.parse("content://" + packageName + ".rnwidget.imageprovider"),
        android.content.Intent.FLAG_GRANT_READ_URI_PERMISSION or android.content.Intent.FLAG_GRANT_PREFIX_URI_PERMISSION
      )
    }`;

function withProtectedProvider(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const { manifest } = manifestConfig.modResults;
    const providers = application.provider ?? [];
    if (!providers.some(({ $ }) => $['android:name'] === PROVIDER_NAME)) {
      application.provider = [...providers, PROVIDER];
      manifest.queries = [...(manifest.queries ?? []), LAUNCHER_QUERY];
    }
    return manifestConfig;
  });
}

function withLauncherGrant(config) {
  return withMainApplication(config, (applicationConfig) => {
    applicationConfig.modResults.contents = CodeGenerator.mergeContents({
      src: applicationConfig.modResults.contents,
      newSrc: GRANT_TO_DEFAULT_LAUNCHER,
      tag: 'private-widget-images',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return applicationConfig;
  });
}

/**
 * react-native-android-widget serves each widget's bitmap from a provider that every app can read,
 * under a predictable name. The bitmaps show sales figures, so this limits them to the launcher.
 */
module.exports = function withPrivateWidgetImages(config) {
  return withLauncherGrant(withProtectedProvider(config));
};
