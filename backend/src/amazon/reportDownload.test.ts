import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import express from 'express';
import { afterAll, expect, test } from 'vitest';
import { listenOnPort } from '../../../dev/stack/listenOnPort';
import { ReportTooLargeError, downloadReport, type ReportDownload } from './reportDownload';

const BODY = 'asin\tquantity\n'.repeat(1000);
const GZIPPED_BODY = gzipSync(BODY);

const fileHost = express()
  .get('/plain', (_request, response) => response.end(BODY))
  .get('/gzip', (_request, response) => response.end(GZIPPED_BODY))
  .get('/truncated-gzip', (_request, response) => response.end(GZIPPED_BODY.subarray(0, -20)))
  .get('/dropped', (_request, response) => response.write(BODY, () => response.destroy()))
  .get('/stalled', (_request, response) => response.write(BODY))
  .get('/expired', (_request, response) => response.status(403).end('<Error/>'));
const server = await listenOnPort(fileHost, 0);
afterAll(server.close);

function openFile(path: string, options: Partial<ReportDownload> = {}) {
  const url = `http://localhost:${server.port}${path}`;
  const isGzipped = path.endsWith('gzip');
  return downloadReport({ url, isGzipped, maxByteCount: BODY.length, ...options });
}

const readFile = async (path, options?) => text((await openFile(path, options)).stream);

test.each(['/plain', '/gzip'])('%s is read up to exactly the size limit', async (path) => {
  expect(await readFile(path)).toBe(BODY);
});

test.each(['/plain', '/gzip'])('an oversized %s is refused before it is read', async (path) => {
  const options = { maxByteCount: BODY.length - 1 };

  await expect(openFile(path, options)).rejects.toThrow(ReportTooLargeError);
});

test.each([
  ['/truncated-gzip', 'unexpected_response'],
  ['/dropped', 'amazon_unavailable'],
  ['/expired', 'amazon_rejected'],
])('%s fails with %s', async (path, code) => {
  await expect(readFile(path)).rejects.toMatchObject({ code });
});

test('a stalled download times out', async () => {
  await expect(readFile('/stalled', { timeoutMs: 100 })).rejects.toMatchObject({
    code: 'amazon_unavailable',
  });
});
