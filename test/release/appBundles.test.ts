import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { APP_SETTINGS, exportPhoneBundles, findBundlePath, runExpo } from './releaseCommands';
import { createTemporaryDirectory } from './temporaryDirectory';

const outputDirectory = createTemporaryDirectory();

beforeAll(() => exportPhoneBundles(outputDirectory));

describe.each([
  ['ios', 'expo-widgets'],
  ['android', 'react-native-android-widget'],
])('the %s bundle', (platform, widgetLibrary) => {
  let sourcePaths: string[];

  beforeAll(() => {
    const bundlePath = findBundlePath(outputDirectory, platform);
    sourcePaths = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  });

  test('holds the app and nothing from dev/, test/ or backend/', () => {
    expect(sourcePaths).toContain('/src/startApp.ts');
    expect(sourcePaths.filter((path) => /^\/(dev|test|backend)\//.test(path))).toEqual([]);
  });

  test('holds only its own platform’s widget library', () => {
    const bundledLibraries = ['expo-widgets', 'react-native-android-widget'].filter((library) =>
      sourcePaths.some((path) => path.startsWith(`/node_modules/${library}/`)),
    );

    expect(bundledLibraries).toEqual([widgetLibrary]);
  });
});

test.each(Object.keys(APP_SETTINGS))('the app config fails by name without %s', async (name) => {
  await expect(runExpo(['config'], { env: { [name]: '' } })).rejects.toThrow(`${name} is not set`);
});

test('the app config refuses a functions URL without TLS', async () => {
  const env = { SOLDBELL_FUNCTIONS_URL: 'http://functions.invalid' };

  await expect(runExpo(['config'], { env })).rejects.toThrow('must start with https://');
});
