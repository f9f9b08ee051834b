import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa, type Options } from 'execa';
import { afterAll } from 'vitest';

export const APP_SETTINGS = {
  SOLDBELL_FIREBASE_API_KEY: 'release-check',
  SOLDBELL_FIREBASE_PROJECT_ID: 'demo-release-check',
  SOLDBELL_FUNCTIONS_URL: 'https://functions.invalid',
};

/** A directory outside the checkout, which is removed after the test file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'soldbell-release-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs the Expo CLI for a release, whatever the developer's shell and `.env` files hold. */
export function runExpo(args: string[], options: Options = {}) {
  return execa('expo', args, {
    ...options,
    preferLocal: true,
    env: { ...APP_SETTINGS, SOLDBELL_VARIANT: '', EXPO_NO_DOTENV: '1', ...options.env },
  });
}
