import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { execa } from 'execa';
import { AndroidConfig } from 'expo/config-plugins';
import { beforeAll, describe, expect, test } from 'vitest';
import { APP_SCHEME } from '../../core/appLinks';
import { WIDGET_NAMES } from '../../src/widgets/widgetPublisher';
import { runExpo } from './releaseCommands';
import { createTemporaryDirectory } from './temporaryDirectory';

const ANDROID_MAIN = 'android/app/src/main';
const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const projectDirectory = createTemporaryDirectory();
const readProjectFile = (path: string) => readFileSync(join(projectDirectory, path), 'utf8');

function isSaleSound(path: string): boolean {
  return readFileSync(join(projectDirectory, path)).equals(readFileSync('assets/sale.wav'));
}

async function readAutolinking(command: string) {
  const args = [command, '--platform', 'android', '--json'];
  return JSON.parse((await execa('expo-modules-autolinking', args, { preferLocal: true })).stdout);
}

/** The manifests of linked npm packages. Those of their Maven dependencies need Gradle to fetch. */
async function readLibraryManifests() {
  const { modules } = await readAutolinking('resolve');
  const { dependencies } = await readAutolinking('react-native-config');
  const manifestPaths = [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'));
  return Promise.all(manifestPaths.filter(existsSync).map(readAndroidManifestAsync));
}

// Prebuild writes native directories and edits package.json, so it runs on a copy.
beforeAll(async () => {
  for (const path of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  await runExpo(['prebuild', '--no-install'], { cwd: projectDirectory });
});

describe('the iOS project', () => {
  const readXcodeProject = () => readProjectFile('ios/Soldbell.xcodeproj/project.pbxproj');
  const readInfoPlist = () => readProjectFile('ios/Soldbell/Info.plist');

  test.each(WIDGET_NAMES)('builds %s for the Home Screen and the Lock Screen', (name) => {
    expect(readXcodeProject()).toContain(`${name}.swift in Sources`);
    expect(readProjectFile(`ios/ExpoWidgetsTarget/${name}.swift`)).toMatch(
      /supportedFamilies\(\[\.systemSmall.*\.accessoryRectangular/,
    );
  });

  test.each(['Soldbell', 'ExpoWidgetsTarget'])('puts %s in the app group', (target) => {
    expect(readProjectFile(`ios/${target}/${target}.entitlements`)).toContain(
      '<string>group.app.soldbell</string>',
    );
  });

  test('registers the scheme of the widgets’ link', () => {
    expect(readInfoPlist()).toContain(`<string>${APP_SCHEME}</string>`);
  });

  test('bundles the sale sound', () => {
    expect(readXcodeProject()).toContain('sale.wav in Resources');
    expect(isSaleSound('ios/Soldbell/sale.wav')).toBe(true);
  });

  test('permits the background task', () => {
    expect(readInfoPlist()).toContain('<string>processing</string>');
    expect(readInfoPlist()).toContain('com.expo.modules.backgroundtask.processing');
  });

  test('has only the dev launcher’s permission prompt, which release builds strip', () => {
    expect(readInfoPlist().match(/\w+UsageDescription/g)).toEqual([
      'NSLocalNetworkUsageDescription',
    ]);
    expect(readXcodeProject()).toContain('Strip Local Network Keys for Release');
  });

  test('has no App Transport Security exception', () => {
    expect(readInfoPlist()).toMatch(
      /NSAppTransportSecurity<\/key>\s*<dict>\s*<key>NSAllowsLocalNetworking<\/key>\s*<false\/>\s*<\/dict>/,
    );
  });
});

describe('the Android project', () => {
  let appManifest: AndroidConfig.Manifest.AndroidManifest;
  let libraryManifests: AndroidConfig.Manifest.AndroidManifest[];
  let application: AndroidConfig.Manifest.ManifestApplication;

  beforeAll(async () => {
    appManifest = await readAndroidManifestAsync(
      join(projectDirectory, ANDROID_MAIN, 'AndroidManifest.xml'),
    );
    libraryManifests = await readLibraryManifests();
    application = getMainApplicationOrThrow(appManifest);
  });

  test.each(WIDGET_NAMES)('declares %s with a redraw every 30 minutes', (name) => {
    expect(application.receiver.map(({ $ }) => $['android:name'])).toContain(`.widget.${name}`);
    expect(readProjectFile(`${ANDROID_MAIN}/java/app/soldbell/widget/${name}.java`)).toContain(
      'extends RNWidgetProvider',
    );
    expect(
      readProjectFile(`${ANDROID_MAIN}/res/xml/widgetprovider_${name.toLowerCase()}.xml`),
    ).toContain('updatePeriodMillis="1800000"');
  });

  test('lets only the launcher read an exported content provider', async () => {
    const exportedProviders = libraryManifests
      .flatMap(({ manifest }) => manifest.application?.[0].provider ?? [])
      .filter(({ $ }) => $['android:exported'] === 'true');

    expect(application.provider).toMatchObject(
      exportedProviders.map(({ $ }) => ({
        $: {
          'android:name': expect.stringContaining($['android:name']),
          'android:authorities': $['android:authorities'],
          'android:readPermission': 'android.permission.BIND_APPWIDGET',
        },
      })),
    );
    expect(readProjectFile(`${ANDROID_MAIN}/java/app/soldbell/MainApplication.kt`)).toContain(
      'grantUriPermission',
    );
  });

  test('registers the scheme of the widgets’ link', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(appManifest)).toContain(APP_SCHEME);
  });

  test('bundles the sale sound', () => {
    expect(isSaleSound(`${ANDROID_MAIN}/res/raw/sale.wav`)).toBe(true);
  });

  test('requests only the permissions in use, counting those of its libraries', async () => {
    const permissions = [appManifest, ...libraryManifests].flatMap(
      ({ manifest }) => manifest['uses-permission'] ?? [],
    );
    const requestedNames = new Set(permissions.map(({ $ }) => $['android:name']));
    for (const { $ } of permissions) {
      if ($['tools:node'] === 'remove') requestedNames.delete($['android:name']);
    }

    expect([...requestedNames].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('turns cloud backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test.each(['database', 'sharedpref', 'file'])(
    'keeps the %s domain out of a device transfer',
    (domain) => {
      const rulesPath = application.$['android:dataExtractionRules'].replace('@', '');

      expect(readProjectFile(`${ANDROID_MAIN}/res/${rulesPath}.xml`)).toMatch(
        new RegExp(`<device-transfer>.*<exclude domain="${domain}" path="\\." />`, 's'),
      );
    },
  );

  test('allows plain HTTP in debug builds only', () => {
    expect(application.$).not.toHaveProperty('android:usesCleartextTraffic');
    expect(readProjectFile('android/app/src/debug/AndroidManifest.xml')).toContain(
      'usesCleartextTraffic="true"',
    );
  });

  test('raises the size limit of AsyncStorage', () => {
    expect(readProjectFile('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=256',
    );
  });
});

test('the development variant is a separate app that reaches the local network', async () => {
  const env = { SOLDBELL_VARIANT: 'development', SOLDBELL_FUNCTIONS_URL: '' };

  const { stdout } = await runExpo(['config', '--type', 'introspect', '--json'], { env });

  expect(JSON.parse(stdout).ios).toMatchObject({
    bundleIdentifier: 'app.soldbell.dev',
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  });
});
