import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { OperationError } from '../../../core/errors';
import { SECOND_MS } from '../../../core/time';

const DEFAULT_TIMEOUT_MS = 120 * SECOND_MS;
/** A gzipped file is held in memory in its compressed form. */
const MAX_COMPRESSED_BYTE_COUNT = 100_000_000;

export type ReportDownload = {
  /** A presigned URL. */
  url: string;
  isGzipped: boolean;
  /** Applies to the bytes after decompression. */
  maxByteCount: number;
  /** Limits the whole download, reading included. */
  timeoutMs?: number;
};

export type ReportFile = { stream: Readable; contentType: string | null };

export class ReportTooLargeError extends OperationError {
  constructor(maxByteCount: number) {
    super('unexpected_response', `report file exceeds ${maxByteCount} bytes`);
  }
}

function createConnectionError(cause: unknown): OperationError {
  return new OperationError('amazon_unavailable', 'report download timed out or was cut off', {
    cause,
  });
}

function convertStreamError(cause: unknown): OperationError {
  if (cause instanceof OperationError) return cause;
  const isZlibError = String((cause as { code?: unknown }).code).startsWith('Z_');
  return isZlibError
    ? new OperationError('unexpected_response', 'report file is not complete gzip data', { cause })
    : createConnectionError(cause);
}

async function* limitBytes(source: AsyncIterable<Uint8Array>, maxByteCount: number) {
  let byteCount = 0;
  try {
    for await (const chunk of source) {
      byteCount += chunk.length;
      if (byteCount > maxByteCount) throw new ReportTooLargeError(maxByteCount);
      yield chunk;
    }
  } catch (cause) {
    throw convertStreamError(cause);
  }
}

function limitStream(source: AsyncIterable<Uint8Array>, maxByteCount: number): Readable {
  return Readable.from(limitBytes(source, maxByteCount), { objectMode: false });
}

/**
 * Sends no API header, since the file host refuses them. A truncated, corrupt or oversized file
 * fails the call or `stream` with an `OperationError`, so it never reads as a short report.
 */
export async function downloadReport(download: ReportDownload): Promise<ReportFile> {
  const { url, isGzipped, maxByteCount, timeoutMs = DEFAULT_TIMEOUT_MS } = download;
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) }).catch((cause) => {
    throw createConnectionError(cause);
  });

  if (!response.ok || !response.body) {
    await response.body?.cancel();
    const isTransient = response.status === 429 || response.status >= 500;
    throw new OperationError(
      isTransient ? 'amazon_unavailable' : 'amazon_rejected',
      `report download returned HTTP ${response.status}`,
    );
  }
  if (Number(response.headers.get('content-length')) > maxByteCount) {
    await response.body.cancel();
    throw new ReportTooLargeError(maxByteCount);
  }

  const contentType = response.headers.get('content-type');
  if (!isGzipped) return { stream: limitStream(response.body, maxByteCount), contentType };

  // Inflating is far faster than parsing, so a first pass refuses an oversized file quickly.
  const maxCompressedByteCount = Math.min(maxByteCount, MAX_COMPRESSED_BYTE_COUNT);
  const chunks = await limitStream(response.body, maxCompressedByteCount).toArray();
  const inflateChunks = () => limitStream(Readable.from(chunks).pipe(createGunzip()), maxByteCount);
  await finished(inflateChunks().resume());
  return { stream: inflateChunks(), contentType };
}
