import { execa } from 'execa';
import { PORTS } from '../dev/addresses';
import { assertEmulatorsCanStart, startEmulators } from '../dev/stack/emulators';
import { OFFLINE_ENVIRONMENT } from '../dev/stack/loopback';
import { SetupError, assertPortsAvailable } from '../dev/stack/prerequisites';
import { runWithCleanup } from '../dev/stack/processes';
import { findChromium } from './support/chromium';
import { exportWebApp } from './support/exportWebApp';

const SUITE_COMMANDS = {
  unit: ['vitest', 'run', '--project=unit'],
  component: ['jest'],
  integration: ['vitest', 'run', '--project=integration'],
  browser: ['playwright', 'test'],
  tour: ['playwright', 'test', '--config=test/tour'],
  bench: ['playwright', 'test', '--config=test/bench'],
};
const DEFAULT_SUITES = ['unit', 'component', 'integration', 'browser'];

// `npm test` runs every suite. `npm test -- browser dashboard` runs one, with its own arguments.
runWithCleanup(async () => {
  const [selectedSuite, ...suiteArgs] = process.argv.slice(2);
  const allSuites = Object.keys(SUITE_COMMANDS);
  if (selectedSuite && !allSuites.includes(selectedSuite)) {
    throw new SetupError(
      `Unknown suite "${selectedSuite}". Choose one of: ${allSuites.join(', ')}.`,
    );
  }
  const suites = selectedSuite ? [selectedSuite] : DEFAULT_SUITES;
  const needsBrowser = suites.some((suite) => SUITE_COMMANDS[suite][0] === 'playwright');
  const needsEmulators = needsBrowser || suites.includes('integration');

  if (needsBrowser) findChromium();
  if (needsEmulators) {
    await assertEmulatorsCanStart();
    await assertPortsAvailable([PORTS.app, PORTS.simulator]);
  }
  await Promise.all([needsEmulators && startEmulators(), needsBrowser && exportWebApp()]);

  const failedSuites = [];
  for (const suite of suites) {
    const [command, ...args] = SUITE_COMMANDS[suite];
    const { failed } = await execa(command, [...args, ...suiteArgs], {
      preferLocal: true,
      stdio: 'inherit',
      reject: false,
      env: OFFLINE_ENVIRONMENT,
    });
    if (failed) failedSuites.push(suite);
  }
  if (failedSuites.length > 0) throw new SetupError(`Failed suites: ${failedSuites.join(', ')}.`);
});
