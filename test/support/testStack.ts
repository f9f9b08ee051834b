import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import express from 'express';
import type { BackendContext } from '../../backend/src/context';
import { PORTS, getDefaultAddresses, type DevAddresses } from '../../dev/addresses';
import { createDevContext } from '../../dev/functions/createDevContext';
import { createDevFunctions } from '../../dev/functions/createDevFunctions';
import { getProjectFirestore, initializeEmulatorApp } from '../../dev/functions/emulatorApp';
import { startSimulator } from '../../dev/simulator/server';
import { listenOnPort } from '../../dev/stack/listenOnPort';
import { createSimulatorControl } from './simulatorControl';

export type TestStack = Awaited<ReturnType<typeof startTestStack>>;

async function uploadRules(projectId: string): Promise<void> {
  const files = [{ content: readFileSync('backend/firestore.rules', 'utf8') }];
  const response = await fetch(
    `http://127.0.0.1:${PORTS.firestore}/emulator/v1/projects/${projectId}:securityRules`,
    {
      method: 'PUT',
      body: JSON.stringify({ rules: { files } }),
    },
  );
  if (!response.ok) throw new Error(`firestore.rules was refused: ${await response.text()}`);
}

export function serveWebApp(directory: string, port: number) {
  const app = express()
    .use(express.static(directory))
    .use((_request, response) => response.sendFile('index.html', { root: directory }));
  return listenOnPort(app, port);
}

/**
 * Starts a simulator and a server for the web build, on the running Auth and Firestore emulators.
 * By default the functions are served from this process under a Firestore project of their own,
 * which lets test files run in parallel and override parts of the backend's context.
 */
export async function startTestStack({ usesFunctionsEmulator = false } = {}) {
  initializeEmulatorApp();
  const defaults = getDefaultAddresses();
  const functionsApp = express().use(express.json({ limit: '32mb' }));
  const functionsServer = await listenOnPort(functionsApp, 0);
  const functionsUrl = usesFunctionsEmulator
    ? defaults.functionsUrl
    : `http://localhost:${functionsServer.port}`;
  const simulatorServer = await startSimulator({
    port: usesFunctionsEmulator ? PORTS.simulator : 0,
    functionsUrl,
  });
  const appServer = await serveWebApp('dev/dist', usesFunctionsEmulator ? PORTS.app : 0);

  const addresses: DevAddresses = {
    host: defaults.host,
    appUrl: `http://localhost:${appServer.port}`,
    simulatorUrl: simulatorServer.simulator.url,
    functionsUrl,
    firestoreProjectId: usesFunctionsEmulator
      ? defaults.firestoreProjectId
      : `demo-${randomUUID().slice(0, 8)}`,
  };
  await uploadRules(addresses.firestoreProjectId);

  const stack = {
    addresses,
    usesFunctionsEmulator,
    simulator: simulatorServer.simulator,
    control: createSimulatorControl(addresses.simulatorUrl),
    firestore: getProjectFirestore(addresses.firestoreProjectId),
    /** Replaces parts of the context of in-process functions. Cleared before each test. */
    contextOverrides: {} as Partial<BackendContext>,
    /** Delays each request to the in-process `api` function, for benchmarks. */
    backendLatencyMs: 0,
    createContext: async (): Promise<BackendContext> => ({
      ...(await createDevContext(addresses)),
      ...stack.contextOverrides,
    }),
    async stop() {
      await stack.control.loadScenario({});
      await Promise.all([functionsServer.close(), simulatorServer.close(), appServer.close()]);
    },
  };

  const { api, oauth, devControl } = createDevFunctions(addresses, stack.createContext);
  // Preflights are not delayed, since a phone sends none.
  functionsApp.post('/api/:operation', (_request, _response, next) =>
    setTimeout(next, stack.backendLatencyMs),
  );
  functionsApp.use('/api', api).use('/oauth', oauth).use('/devControl', devControl);
  return stack;
}
