import { readFileSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { APP_SETTINGS, createTemporaryDirectory, runExpo } from './releaseCommands';

const outputDirectory = createTemporaryDirectory();

beforeAll(async () => {
  // The Hermes compiler ships no binary for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch !== 'arm64';
  const bytecodeArgs = hasHermesCompiler ? [] : ['--no-bytecode'];
  await runExpo(['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeArgs]);
});

describe.each([
  ['ios', 'expo-widgets'],
  ['android', 'react-native-android-widget'],
])('the %s bundle', (platform, widgetLibrary) => {
  let sourcePaths: string[];

  beforeAll(() => {
    const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
    const bundleName = readdirSync(bundleDirectory).find((name) => !name.endsWith('.map'));
    const bundlePath = join(bundleDirectory, bundleName);
    console.log(`${platform} bundle: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB`);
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
