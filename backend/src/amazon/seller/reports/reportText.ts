import { MIMEType } from 'node:util';
import { decodeStream } from 'iconv-lite';
import type { ReportFailure } from '../../../../../core/contracts/reportFailure';
import { OperationError } from '../../../../../core/errors';
import type { ReportFile } from '../../reportDownload';

export class UnreadableReportError extends OperationError {
  readonly failure: ReportFailure;

  constructor(failure: ReportFailure) {
    super('unexpected_response', `report is unreadable: ${Object.values(failure).join(', ')}`);
    this.failure = failure;
  }
}

/** A stream that decodes `file` with the charset of its Content-Type header. */
export function createReportDecoder(file: ReportFile): NodeJS.ReadWriteStream {
  try {
    const { params } = new MIMEType(file.contentType ?? 'text/plain');
    return decodeStream(params.get('charset') ?? 'utf-8');
  } catch {
    throw new UnreadableReportError({ cause: 'unknown_charset' });
  }
}
