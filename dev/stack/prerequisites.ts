import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';

/** A problem that the developer can fix, printed as one line with no stack trace. */
export class SetupError extends Error {}

export function assertCommandExists(command: string, description: string): void {
  if (!which.sync(command, { nothrow: true })) {
    throw new SetupError(`"${command}" is not on PATH. Install ${description}; see README.md.`);
  }
}

export async function assertPortsAvailable(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, '127.0.0.1');
    try {
      await once(server, 'listening');
    } catch {
      throw new SetupError(
        `Port ${port} is in use. Stop the process that listens on it and retry.`,
      );
    }
    await once(server.close(), 'close');
  }
}
