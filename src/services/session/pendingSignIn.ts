import { z } from 'zod';
import { signInRequestSchema } from '../../stores/signInStore';
import { readSecureValue, removeSecureValue, writeSecureValue } from './secureValues';

const VALUE_NAME = 'pendingSignIn';

/** Stored before the browser opens, so that a sign-in can finish after the app was killed. */
const pendingSignInSchema = z.object({
  request: signInRequestSchema,
  state: z.string(),
  codeVerifier: z.string(),
  startedAtMs: z.number(),
  /** The seller has been told that it did not finish. Its link can still arrive. */
  isReported: z.boolean(),
});

export type PendingSignIn = z.infer<typeof pendingSignInSchema>;

export function readPendingSignIn(): Promise<PendingSignIn | null> {
  return readSecureValue(VALUE_NAME, pendingSignInSchema);
}

export function writePendingSignIn(pendingSignIn: PendingSignIn): Promise<void> {
  return writeSecureValue(VALUE_NAME, pendingSignIn);
}

export function removePendingSignIn(): Promise<void> {
  return removeSecureValue(VALUE_NAME);
}
