import { mkdirSync, openSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { execa } from 'execa';
import waitOn from 'wait-on';
import { OFFLINE_ENVIRONMENT } from './loopback';
import { SetupError } from './prerequisites';

export const CACHE_DIRECTORY = resolve('.cache');
const STARTUP_TIMEOUT_MS = 300_000;
const IS_WINDOWS = process.platform === 'win32';

type Cleanup = () => Promise<unknown>;

const cleanups: Cleanup[] = [];
let shutdown: Promise<never> | undefined;

export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

function exitAfterCleanup(exitCode: number, error?: unknown): Promise<never> {
  if (error && !shutdown) console.error(error instanceof SetupError ? error.message : error);
  shutdown ??= Promise.allSettled(cleanups.map((cleanup) => cleanup())).then(() =>
    process.exit(exitCode),
  );
  return shutdown;
}

/** Runs a script, and stops every service it started when it ends, fails or is interrupted. */
export function runWithCleanup(main: () => Promise<unknown>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => exitAfterCleanup(130));
  process.on('uncaughtException', (error) => exitAfterCleanup(1, error));
  main().then(
    () => exitAfterCleanup(0),
    (error: unknown) => exitAfterCleanup(1, error),
  );
}

type ServiceOptions = {
  name: string;
  command: string;
  args: string[];
  environment: Record<string, string | undefined>;
  workingDirectory?: string;
  /** Resources in wait-on's syntax that answer once the service is ready. */
  readyResources: string[];
};

export async function startService(options: ServiceOptions): Promise<void> {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const logPath = join(CACHE_DIRECTORY, `${options.name}.log`);
  const logDescriptor = openSync(logPath, 'w');
  const child = execa(options.command, options.args, {
    cwd: options.workingDirectory,
    env: { ...OFFLINE_ENVIRONMENT, ...options.environment },
    stdio: ['ignore', logDescriptor, logDescriptor],
    // In its own process group, it gets one SIGINT from us. A second would abort its shutdown.
    detached: !IS_WINDOWS,
    reject: false,
  });

  registerCleanup(async () => {
    if (IS_WINDOWS)
      await execa('taskkill', ['/pid', String(child.pid), '/t', '/f'], { reject: false });
    else child.kill('SIGINT');
    await child;
  });
  void child.then(() =>
    exitAfterCleanup(1, new SetupError(`${options.name} exited. See ${logPath}.`)),
  );

  await waitOn({
    resources: options.readyResources,
    timeout: STARTUP_TIMEOUT_MS,
    window: 0,
    simultaneous: 1,
  });
}
