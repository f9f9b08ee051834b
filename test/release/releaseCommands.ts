import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { execa, type Options } from 'execa';
import { OFFLINE_ENVIRONMENT } from '../../dev/stack/loopback';

export const APP_SETTINGS = {
  SOLDBELL_FIREBASE_API_KEY: 'release-check',
  SOLDBELL_FIREBASE_PROJECT_ID: 'demo-release-check',
  SOLDBELL_FUNCTIONS_URL: 'https://functions.invalid',
};

/** Runs the Expo CLI for a release, whatever the developer's shell and `.env` files hold. */
export function runExpo(args: string[], options: Options = {}) {
  return execa('expo', args, {
    ...options,
    preferLocal: true,
    env: {
      ...OFFLINE_ENVIRONMENT,
      ...APP_SETTINGS,
      SOLDBELL_VARIANT: '',
      EXPO_NO_DOTENV: '1',
      ...options.env,
    },
  });
}

export async function exportPhoneBundles(outputDirectory: string): Promise<void> {
  // The Hermes compiler ships no binary for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch !== 'arm64';
  const bytecodeArgs = hasHermesCompiler ? [] : ['--no-bytecode'];
  await runExpo(['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeArgs]);
}

export function findBundlePath(outputDirectory: string, platform: string): string {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  return join(
    directory,
    readdirSync(directory).find((name) => !name.endsWith('.map')),
  );
}
