import type { BackendContext } from '../../context';
import { decryptText, encryptText, getKeyId } from '../../crypto/keyring';
import { readAccount, type AccountDocument, type Holder } from '../../db/accounts';
import { isSealKeyInUse } from '../../db/users';

const SEAL_BINDING = 'sealed-token';

/** The plaintext of the phone's only stored credential. */
type Seal = { userId: string; sellerId: string; sealId: string; refreshToken: string };

type VerifiedSeal = { seal: Seal; keyId: string; account: AccountDocument; holder: Holder };

export function createSealedToken(context: BackendContext, seal: Seal): string {
  return encryptText(context.keyring, JSON.stringify(seal), SEAL_BINDING);
}

/** A key that is missing while users still need it is a misconfiguration, not a retired key. */
async function isKeyRetired(context: BackendContext, keyId: string): Promise<boolean> {
  if (context.keyring.some(({ id }) => id === keyId)) return false;
  return !(await isSealKeyInUse(context.firestore, keyId));
}

/** Returns null unless the token is authentic and its user still holds its account. */
export async function verifySealedToken(
  context: BackendContext,
  sealedToken: string,
): Promise<VerifiedSeal | null> {
  const keyId = getKeyId(sealedToken);
  if (keyId === null || (await isKeyRetired(context, keyId))) return null;
  const sealJson = decryptText(context.keyring, sealedToken, SEAL_BINDING);
  if (sealJson === null) return null;

  const seal = JSON.parse(sealJson) as Seal;
  const account = await readAccount(context.firestore, seal.sellerId);
  const holder = account?.holders[seal.userId];
  return account && holder?.sealId === seal.sealId ? { seal, keyId, account, holder } : null;
}
