import { Timestamp, type DocumentSnapshot, type Query } from 'firebase-admin/firestore';

/** `expiresAt` is a Timestamp because Firestore's TTL policies require that type. */
export type Expiring<Fields> = Fields & { expiresAt: Timestamp };

export function addExpiry<Fields>(fields: Fields, expiresAtMs: number): Expiring<Fields> {
  return { ...fields, expiresAt: Timestamp.fromMillis(expiresAtMs) };
}

/** Firestore deletes expired documents late, so every read checks the expiry itself. */
export function readUnexpired<Fields extends { expiresAt: Timestamp }>(
  snapshot: DocumentSnapshot<Fields>,
  nowMs: number,
): Fields | null {
  const fields = snapshot.data();
  return fields && fields.expiresAt.toMillis() > nowMs ? fields : null;
}

export async function deleteExpiredDocuments(
  collection: Query,
  nowMs: number,
  limit: number,
): Promise<void> {
  const query = collection.where('expiresAt', '<=', Timestamp.fromMillis(nowMs)).limit(limit);
  await Promise.all((await query.get()).docs.map(({ ref }) => ref.delete()));
}
