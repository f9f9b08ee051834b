import which from 'which';
import { SetupError } from '../../dev/stack/prerequisites';

// The headless shell comes first, since it uses the least CPU.
const COMMAND_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
];

export function findChromium(): string {
  const executablePath =
    process.env.CHROME_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new SetupError('Chromium is not on PATH. Install it or set CHROME_PATH.');
  return executablePath;
}

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--no-first-run',
      '--disable-quic',
      '--disable-gpu',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
