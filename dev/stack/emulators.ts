import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { context as createBuildContext } from 'esbuild';
import { getBackendBuildOptions } from '../../scripts/backendBundle';
import emulatorConfig from '../../test/emulator/firebase.json';
import { PORTS, PROJECT_ID, getDefaultAddresses } from '../addresses';
import { assertCommandExists, assertPortsAvailable } from './prerequisites';
import { CACHE_DIRECTORY, registerCleanup, startService } from './processes';

const CONFIG_DIRECTORY = resolve('test/emulator');
// The emulator starts a worker, in about two seconds, for each concurrent call of a function.
const WARM_API_WORKER_COUNT = 6;

export async function assertEmulatorsCanStart(): Promise<void> {
  assertCommandExists('firebase', 'the Firebase CLI');
  assertCommandExists('java', 'Java 17 or later');
  const { auth, firestore, functions, hub, logging } = emulatorConfig.emulators;
  await assertPortsAvailable([auth, firestore, functions, hub, logging].map(({ port }) => port));
}

/** The Firebase CLI fetches its message of the day unless its config store has a recent one. */
function createCliConfigHome(): string {
  const configHome = join(CACHE_DIRECTORY, 'firebase-config');
  mkdirSync(join(configHome, 'configstore'), { recursive: true });
  const settings = { motd: { fetched: Date.now() }, usage: false };
  writeFileSync(join(configHome, 'configstore', 'firebase-tools.json'), JSON.stringify(settings));
  return configHome;
}

function prepareEmulatorConfig(isLan: boolean): string {
  // The CLI refuses a rules file outside the config's directory.
  copyFileSync('backend/firestore.rules', join(CONFIG_DIRECTORY, 'firestore.rules'));
  if (!isLan) return join(CONFIG_DIRECTORY, 'firebase.json');

  const lanConfig = structuredClone(emulatorConfig);
  const { auth, firestore, functions } = lanConfig.emulators;
  for (const emulator of [auth, firestore, functions]) emulator.host = '0.0.0.0';
  const lanConfigPath = join(CONFIG_DIRECTORY, 'firebase.lan.json');
  writeFileSync(lanConfigPath, JSON.stringify(lanConfig));
  return lanConfigPath;
}

/** Bundles the dev functions and starts the Auth, Firestore and Functions emulators. */
export async function startEmulators({
  lanHost,
  watch,
}: { lanHost?: string; watch?: boolean } = {}) {
  const build = await createBuildContext({
    ...getBackendBuildOptions('dev/functions/index.ts', 'dev/functions/lib/index.js'),
    define: { 'process.env.SOLDBELL_DEV_HOST': JSON.stringify(lanHost ?? 'localhost') },
  });
  registerCleanup(() => build.dispose());
  await build.rebuild();
  if (watch) await build.watch();

  const configPath = prepareEmulatorConfig(lanHost !== undefined);
  await startService({
    name: 'firebase-emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--config',
      configPath,
    ],
    environment: {
      XDG_CONFIG_HOME: createCliConfigHome(),
      // Java's optimizing compiler costs the Firestore emulator more CPU than it saves.
      JAVA_TOOL_OPTIONS: `-XX:TieredStopAtLevel=1 -XX:+UseSerialGC ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
      // The default of ten seconds is too short while Metro is bundling.
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
    workingDirectory: CACHE_DIRECTORY,
    readyResources: [
      `tcp:127.0.0.1:${PORTS.auth}`,
      `tcp:127.0.0.1:${PORTS.firestore}`,
      `${getDefaultAddresses('127.0.0.1').functionsUrl}/devControl`,
    ],
  });
}

/** Starts the functions' workers ahead of the first real call. The simulator must be running. */
export async function warmFunctions(): Promise<void> {
  const { functionsUrl } = getDefaultAddresses();
  const unknownSecret = 'w'.repeat(43);
  const postJson = (path: string, body: unknown) =>
    fetch(`${functionsUrl}/${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  // Each request is refused after a Firestore read, which also opens the worker's connection.
  const requests = [
    ...Array.from({ length: WARM_API_WORKER_COUNT }, (_, index) =>
      postJson('api/redeemSellerCode', {
        data: { code: `warm-${index}`, codeVerifier: unknownSecret },
      }),
    ),
    fetch(`${functionsUrl}/oauth/callback?state=${unknownSecret}`),
  ];
  await Promise.all(requests);
}
