import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** A directory outside the checkout, which is removed after the test file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'soldbell-release-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
