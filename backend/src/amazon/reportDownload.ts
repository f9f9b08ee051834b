import { Readable, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { OperationError } from '../../../core/errors';
import { SECOND_MS } from '../../../core/time';

const DEFAULT_TIMEOUT_MS = 120 * SECOND_MS;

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

async function* limitBytes(source: AsyncIterable<Buffer>, maxByteCount: number) {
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

/**
 * Sends no API header, since the file host refuses them. A truncated, corrupt or oversized file
 * fails `stream` with an `OperationError`, so it never reads as a short report.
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

  const body = Readable.fromWeb(response.body);
  // `pipeline` destroys its last stream with any error, which is how `limitBytes` receives it.
  const bytes = isGzipped ? pipeline(body, createGunzip(), () => {}) : body;
  const stream = Readable.from(limitBytes(bytes, maxByteCount), { objectMode: false });
  return { stream, contentType: response.headers.get('content-type') };
}
