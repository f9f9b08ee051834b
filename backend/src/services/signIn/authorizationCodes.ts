import type { GrantKind } from '../../../../core/contracts/session';
import { OperationError } from '../../../../core/errors';
import { MINUTE_MS } from '../../../../core/time';
import type { BackendContext } from '../../context';
import { decryptText, encryptText } from '../../crypto/keyring';
import { createRandomSecret, hashSecret } from '../../crypto/secrets';
import { authorizationCodes } from '../../db/signIns';
import type { VerifiedSeller } from './verifySeller';

const CODE_LIFETIME_MS = 2 * MINUTE_MS;

type GrantsByKind = { seller: VerifiedSeller; ads: { refreshToken: string } };

const getCodeBinding = (kind: GrantKind, code: string) => `${kind}-code:${code}`;

export async function issueAuthorizationCode<Kind extends GrantKind>(
  context: BackendContext,
  kind: Kind,
  grant: GrantsByKind[Kind],
  codeChallenge: string,
): Promise<string> {
  const code = createRandomSecret();
  const encryptedGrant = encryptText(
    context.keyring,
    JSON.stringify(grant),
    getCodeBinding(kind, code),
  );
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
export async function consumeAuthorizationCode<Kind extends GrantKind>(
  context: BackendContext,
  kind: Kind,
  { code, codeVerifier }: { code: string; codeVerifier: string },
): Promise<GrantsByKind[Kind]> {
  const stored = await authorizationCodes.consume(context.firestore, code, context.getNowMs());
  const grantJson =
    stored?.codeChallenge === hashSecret(codeVerifier)
      ? decryptText(context.keyring, stored.encryptedGrant, getCodeBinding(kind, code))
      : null;
  if (grantJson === null) {
    throw new OperationError(
      'code_invalid',
      'code is unknown, used or expired, or codeVerifier is wrong',
    );
  }
  return JSON.parse(grantJson) as GrantsByKind[Kind];
}
