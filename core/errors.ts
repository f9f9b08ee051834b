export const ERROR_CODES = [
  /** The call carried no valid Firebase ID token. */
  'unauthenticated',
  /** Amazon revoked the seller grant, or the caller is not a holder of the account. */
  'auth_revoked',
  /** Amazon revoked the advertising grant, or the caller never gave it. */
  'ads_revoked',
  /** A sign-in state or authorization code is unknown, used or expired. */
  'code_invalid',
  'subscription_required',
  'feature_unavailable',
  'invalid_request',
  'throttled',
  /** Amazon timed out or answered 5xx. */
  'amazon_unavailable',
  /** Amazon answered a 4xx that is not a revocation. */
  'amazon_rejected',
  'unexpected_response',
  /** The phone could not reach the backend. */
  'network',
  'storage_full',
  'internal',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** The one error type of the app and the backend. `message` is logged: no tokens or figures. */
export class OperationError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'OperationError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof OperationError ? error.code : 'internal';
}
