import assert from 'node:assert/strict';
import { readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { $ } from 'execa';
import { OFFLINE_ENVIRONMENT } from '../../dev/stack/loopback';
import { runWithCleanup } from '../../dev/stack/processes';

const OUTPUT_DIRECTORY = resolve('.cache/release');

const runCommand = $({
  preferLocal: true,
  env: {
    ...OFFLINE_ENVIRONMENT,
    CI: '1',
    SOLDBELL_FIREBASE_API_KEY: 'release-check',
    SOLDBELL_FIREBASE_PROJECT_ID: 'release-check',
    SOLDBELL_FUNCTIONS_URL: 'https://functions.invalid',
  },
});

/** A bundle's source map lists every file that went into it. */
function assertNoDevSources(sourceMapPath: string, expectedSource: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const projectSources = sources.map((source: string) =>
    source.replace(process.cwd(), '').replace(/^[./]+/, ''),
  );
  assert.ok(
    projectSources.includes(expectedSource),
    `${sourceMapPath} does not list ${expectedSource}`,
  );
  assert.deepEqual(
    projectSources.filter((source: string) => /^(dev|test)\//.test(source)),
    [],
  );
  const { size } = statSync(sourceMapPath.replace(/\.map$/, ''));
  console.log(
    `${sourceMapPath.replace(OUTPUT_DIRECTORY, '')}: ${(size / 1e6).toFixed(2)} MB, no dev code`,
  );
}

runWithCleanup(async () => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const appDirectory = join(OUTPUT_DIRECTORY, 'app');
  // The Hermes compiler ships no binary for Linux on Arm.
  const bytecodeArgs =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runCommand`expo export --platform ios --platform android --source-maps --output-dir ${appDirectory} ${bytecodeArgs}`;
  for (const platform of ['ios', 'android']) {
    const bundleDirectory = join(appDirectory, '_expo/static/js', platform);
    const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
    assertNoDevSources(join(bundleDirectory, sourceMapName), 'src/startApp.ts');
  }

  const backendDirectory = join(OUTPUT_DIRECTORY, 'backend');
  await runCommand`tsx scripts/buildBackend.ts ${backendDirectory}`;
  assertNoDevSources(join(backendDirectory, 'index.js.map'), 'backend/src/createFunctions.ts');
});
