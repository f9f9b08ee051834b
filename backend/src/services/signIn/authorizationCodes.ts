import { OperationError } from '../../../../core/errors';
import { MINUTE_MS } from '../../../../core/time';
import type { BackendContext } from '../../context';
import { decryptText, encryptText } from '../../crypto/keyring';
import { createRandomSecret, hashSecret } from '../../crypto/secrets';
import { authorizationCodes } from '../../db/signIns';
import type { VerifiedSeller } from './verifySeller';

const CODE_LIFETIME_MS = 2 * MINUTE_MS;

const getCodeBinding = (code: string) => `authorization-code:${code}`;

export async function issueAuthorizationCode(
  context: BackendContext,
  seller: VerifiedSeller,
  codeChallenge: string,
): Promise<string> {
  const code = createRandomSecret();
  const encryptedGrant = encryptText(context.keyring, JSON.stringify(seller), getCodeBinding(code));
  const expiresAtMs = context.getNowMs() + CODE_LIFETIME_MS;
  await authorizationCodes.create(
    context.firestore,
    code,
    { codeChallenge, encryptedGrant },
    expiresAtMs,
  );
  return code;
}

/** A code is spent by its first use, even with the wrong `codeVerifier`. */
export async function consumeAuthorizationCode(
  context: BackendContext,
  { code, codeVerifier }: { code: string; codeVerifier: string },
): Promise<VerifiedSeller> {
  const stored = await authorizationCodes.consume(context.firestore, code, context.getNowMs());
  const grantJson =
    stored?.codeChallenge === hashSecret(codeVerifier)
      ? decryptText(context.keyring, stored.encryptedGrant, getCodeBinding(code))
      : null;
  if (grantJson === null) {
    throw new OperationError(
      'code_invalid',
      'code is unknown, used or expired, or codeVerifier is wrong',
    );
  }
  return JSON.parse(grantJson) as VerifiedSeller;
}
