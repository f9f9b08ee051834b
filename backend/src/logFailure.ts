import * as logger from 'firebase-functions/logger';
import { OperationError } from '../../core/errors';

/**
 * Logs a failure without leaking data. A third-party error's message can quote its input, such as
 * an Amazon response, so only its name, code and stack frames are kept.
 */
export function logFailure(operationName: string, error: unknown): void {
  if (error instanceof OperationError) {
    logger.warn(`${operationName} failed`, { code: error.code, reason: error.message });
    return;
  }
  const { name, stack, code } = error as { name?: string; stack?: string; code?: unknown };
  const frames = stack?.split('\n').filter((line) => /^\s+at /.test(line));
  logger.write({ severity: 'ERROR', message: `${operationName} failed`, name, code, frames });
}
