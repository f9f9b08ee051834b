import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { PORTS, getDefaultAddresses } from '../addresses';
import { getTestLogin } from '../credentials';
import { DEMO_SELLER_ID, startDemoSeller } from '../simulator/demo/demoSeller';
import { startSimulator } from '../simulator/server';
import { startPolling } from '../simulator/startPolling';
import { assertEmulatorsCanStart, startEmulators, warmFunctions } from './emulators';
import { SetupError, assertPortsAvailable } from './prerequisites';
import { registerCleanup, runWithCleanup, startService } from './processes';

function getLanHost(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new SetupError('--lan needs a network interface with an IPv4 address.');
  return lanInterface.address;
}

async function startExpo(lanHost: string | undefined): Promise<void> {
  const { appUrl } = getDefaultAddresses();
  const expoCli = createRequire(resolve('package.json')).resolve('expo/bin/cli');
  const nodeArgs = lanHost ? [] : ['--require', resolve('dev/stack/hideNetworkInterfaces.js')];
  const hostArgs = lanHost ? ['--lan', '--dev-client'] : ['--localhost'];
  await startService({
    name: 'expo',
    command: process.execPath,
    args: [...nodeArgs, expoCli, 'start', 'dev', '--port', String(PORTS.app), ...hostArgs],
    // CI would turn reloading off.
    environment: { CI: undefined, REACT_NATIVE_PACKAGER_HOSTNAME: lanHost },
    readyResources: [`tcp:localhost:${PORTS.app}`],
  });

  // Metro builds the bundle on its first request.
  const html = await (await fetch(appUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  const bundleResponse = await fetch(`${appUrl}${bundlePath}`);
  if (!bundleResponse.ok)
    throw new SetupError(`The app did not bundle: ${await bundleResponse.text()}`);
}

runWithCleanup(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lanHost = values.lan ? getLanHost() : undefined;
  const addresses = getDefaultAddresses(lanHost);
  await assertEmulatorsCanStart();
  await assertPortsAvailable([PORTS.app, PORTS.simulator]);

  console.log('Starting the emulators, the simulator and the app. Logs are in .cache/.');
  await Promise.all([startEmulators({ lanHost, watch: true }), startExpo(lanHost)]);
  const server = await startSimulator({
    port: PORTS.simulator,
    bindAddress: lanHost ? '0.0.0.0' : '127.0.0.1',
    publicHost: addresses.host,
    functionsUrl: addresses.functionsUrl,
  });
  registerCleanup(server.close);
  startDemoSeller(server.simulator);
  await warmFunctions();
  startPolling(server.simulator);

  console.log(`
Soldbell is ready.
  App         ${addresses.appUrl}${lanHost ? ` (development build: http://${lanHost}:${PORTS.app})` : ''}
  Simulator   ${addresses.simulatorUrl}
  Test login  ${getTestLogin(DEMO_SELLER_ID)} with any password
Press Ctrl-C to stop.`);
  await new Promise(() => {});
});
