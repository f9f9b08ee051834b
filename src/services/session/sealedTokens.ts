import pLimit from 'p-limit';
import { z } from 'zod';
import { sellerIdSchema } from '../../../core/contracts/primitives';
import { sealedTokenSchema } from '../../../core/contracts/session';
import { readSecureValue, removeSecureValue, writeSecureValue } from './secureValues';

// Secure storage cannot list its keys, so an index names the sealed tokens.
const INDEX_NAME = 'seals';

/** A `disconnecting` token is kept only to tell the backend about the disconnect. */
const sealStatusSchema = z.enum(['active', 'disconnecting']);
const indexSchema = z.record(sellerIdSchema, sealStatusSchema);

type SealStatus = z.infer<typeof sealStatusSchema>;

const runExclusively = pLimit(1);

const getSealName = (sellerId: string) => `seal.${sellerId}`;

async function readIndex(): Promise<Map<string, SealStatus>> {
  return new Map(Object.entries((await readSecureValue(INDEX_NAME, indexSchema)) ?? {}));
}

function updateIndex(mutateIndex: (index: Map<string, SealStatus>) => void): Promise<void> {
  return runExclusively(async () => {
    const index = await readIndex();
    mutateIndex(index);
    if (index.size > 0) await writeSecureValue(INDEX_NAME, Object.fromEntries(index));
    else await removeSecureValue(INDEX_NAME);
  });
}

/** In connection order. */
export async function listSealedSellerIds(status: SealStatus): Promise<string[]> {
  const index = await runExclusively(readIndex);
  return [...index.keys()].filter((sellerId) => index.get(sellerId) === status);
}

export function setSealStatus(sellerId: string, status: SealStatus): Promise<void> {
  return updateIndex((index) => index.set(sellerId, status));
}

export function readSealedToken(sellerId: string): Promise<string | null> {
  return readSecureValue(getSealName(sellerId), sealedTokenSchema);
}

export function writeSealedToken(sellerId: string, sealedToken: string): Promise<void> {
  return writeSecureValue(getSealName(sellerId), sealedToken);
}

export async function removeSealedToken(sellerId: string): Promise<void> {
  await removeSecureValue(getSealName(sellerId));
  await updateIndex((index) => index.delete(sellerId));
}
