import { existsSync, readFileSync, realpathSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative, resolve } from 'node:path';
import { execa, execaCommand } from 'execa';
import { beforeAll, expect, test, vi } from 'vitest';
import firebaseConfig from '../../firebase.json';
import { createTemporaryDirectory } from './temporaryDirectory';

const REQUIRED_PARAMETERS = {
  ADS_CLIENT_ID: 'ads-client',
  ADS_CLIENT_SECRET: 'ads-secret',
  ENCRYPTION_KEYS: `k1:${Buffer.alloc(32).toString('base64')}`,
  OAUTH_URL: 'https://functions.invalid/oauth',
  SELLER_APPLICATION_ID: 'application',
  SELLER_CLIENT_ID: 'seller-client',
  SELLER_CLIENT_SECRET: 'seller-secret',
};

const buildDirectory = realpathSync(createTemporaryDirectory());
const bundlePath = join(buildDirectory, 'index.js');
const readBuildJson = (name: string) =>
  JSON.parse(readFileSync(join(buildDirectory, name), 'utf8'));

beforeAll(async () => {
  vi.stubEnv('GCLOUD_PROJECT', 'demo-release-check');
  await execaCommand(`${firebaseConfig.functions.predeploy} -- ${buildDirectory}`);
  console.log(`backend bundle: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB`);
  await execa('npm', ['install', '--prefer-offline', '--no-audit', '--no-fund'], {
    cwd: buildDirectory,
    env: { npm_config_offline: 'false' },
  });
  // The Firebase CLI discovers the functions to deploy with this same command.
  await execa(join(buildDirectory, 'node_modules/.bin/firebase-functions'), [buildDirectory], {
    cwd: buildDirectory,
    env: { FUNCTIONS_MANIFEST_OUTPUT_PATH: join(buildDirectory, 'manifest.json'), NODE_PATH: '' },
  });
});

test('the bundle holds the backend and nothing from dev/, test/ or src/', () => {
  const sourcePaths: string[] = readBuildJson('index.js.map').sources.map((path: string) =>
    relative('.', resolve(buildDirectory, path)),
  );

  expect(sourcePaths).toContain('backend/src/createFunctions.ts');
  expect(sourcePaths.filter((path) => /^(dev|test|src)\//.test(path))).toEqual([]);
});

test('the installed build exports every function', () => {
  const { endpoints } = readBuildJson('manifest.json');

  expect(Object.keys(endpoints).sort()).toEqual(['api', 'oauth', 'pollJob', 'pollTick']);
});

test('every function is bound to every secret', () => {
  const { endpoints, params } = readBuildJson('manifest.json');
  const secretNames = params.filter(({ type }) => type === 'secret').map(({ name }) => name);

  expect(secretNames).toContain('ENCRYPTION_KEYS');
  for (const { secretEnvironmentVariables } of Object.values(endpoints)) {
    expect(secretEnvironmentVariables.map(({ key }) => key).sort()).toEqual(secretNames.sort());
  }
});

test.each(Object.keys(REQUIRED_PARAMETERS))(
  'a call fails by name without %s',
  async (missingName) => {
    for (const [name, value] of Object.entries(REQUIRED_PARAMETERS)) {
      vi.stubEnv(name, name === missingName ? undefined : value);
    }
    const { api } = createRequire(bundlePath)(bundlePath);

    await expect(api.run({})).rejects.toThrow(`required parameter ${missingName} is not set`);
  },
);

test.each(['rules', 'indexes'])('firebase.json names an existing %s file', (key) => {
  expect(existsSync(firebaseConfig.firestore[key])).toBe(true);
});
