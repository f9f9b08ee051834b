import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import {
  LEADER_COUNT,
  type LeaderboardEntry,
  type MonthlyScore,
} from '../../../core/contracts/leaderboard';
import { addDays, getUtcMidnightMs } from '../../../core/days';
import { OperationError } from '../../../core/errors';
import { getPeriodRange } from '../../../core/leaderboard/periodKey';
import { getAccountReference } from './accounts';
import { addExpiry, type Expiring } from './expiry';

// No query reads a closed period, so a row that Firestore deletes late is never counted.
const ROW_RETENTION_DAYS = 7;

type LeaderboardRow = LeaderboardEntry & { userId: string; updatedAtMs: number };

function getCollections(firestore: Firestore) {
  const getCollection = <Fields>(name: string) =>
    firestore.collection(name) as CollectionReference<Fields>;
  return {
    /** By user id. Every write of a user's rows reads this first, which serializes the writes. */
    members: getCollection<{ handle: string }>('leaderboardMembers'),
    /** By lower-case handle, which makes handles unique. */
    handles: getCollection<{ userId: string }>('leaderboardHandles'),
    rows: getCollection<Expiring<LeaderboardRow>>('leaderboardRows'),
  };
}

function getHandleReference(firestore: Firestore, handle: string) {
  return getCollections(firestore).handles.doc(handle.toLowerCase());
}

function getRowReference(firestore: Firestore, userId: string, periodKey: string) {
  return getCollections(firestore).rows.doc(`${userId}_${periodKey}`);
}

function writeRow(firestore: Firestore, transaction: Transaction, row: LeaderboardRow): void {
  const expiryDay = addDays(getPeriodRange(row.periodKey).end, ROW_RETENTION_DAYS);
  transaction.set(
    getRowReference(firestore, row.userId, row.periodKey),
    addExpiry(row, getUtcMidnightMs(expiryDay)),
  );
}

async function listMemberDocuments(firestore: Firestore, transaction: Transaction, userId: string) {
  const { members, rows } = getCollections(firestore);
  const member = (await transaction.get(members.doc(userId))).data();
  if (!member) return [];
  const rowSnapshot = await transaction.get(rows.where('userId', '==', userId));
  return [
    members.doc(userId),
    getHandleReference(firestore, member.handle),
    ...rowSnapshot.docs.map(({ ref }) => ref),
  ];
}

/**
 * Makes `row.userId` the only member among the holders of `sellerIds`. Returns false, and changes
 * nothing, when anyone else has the handle.
 */
export function saveMembership(
  firestore: Firestore,
  sellerIds: string[],
  row: LeaderboardRow,
): Promise<boolean> {
  const { userId, handle } = row;
  const handleReference = getHandleReference(firestore, handle);
  return firestore.runTransaction(async (transaction) => {
    const accounts = await transaction.getAll(
      ...sellerIds.map((sellerId) => getAccountReference(firestore, sellerId)),
    );
    const holderIds = new Set(accounts.flatMap((account) => account.data()?.holderIds ?? []));
    if (!holderIds.has(userId)) {
      throw new OperationError('auth_revoked', 'caller was disconnected during joinLeaderboard');
    }
    const handleOwner = (await transaction.get(handleReference)).data();
    if (handleOwner && !holderIds.has(handleOwner.userId)) return false;

    const replacedDocuments = await Promise.all(
      [...holderIds].map((holderId) => listMemberDocuments(firestore, transaction, holderId)),
    );
    for (const reference of replacedDocuments.flat()) transaction.delete(reference);
    transaction.set(getCollections(firestore).members.doc(userId), { handle });
    transaction.set(handleReference, { userId });
    writeRow(firestore, transaction, row);
    return true;
  });
}

/** Returns the member's handle, or null without writing when `userId` is not a member. */
export function saveMemberScore(
  firestore: Firestore,
  userId: string,
  score: MonthlyScore,
  nowMs: number,
): Promise<string | null> {
  return firestore.runTransaction(async (transaction) => {
    const member = (await transaction.get(getCollections(firestore).members.doc(userId))).data();
    if (!member) return null;
    const { handle } = member;
    const row = (await transaction.get(getRowReference(firestore, userId, score.periodKey))).data();
    if (row?.salesBucketUsd !== score.salesBucketUsd) {
      writeRow(firestore, transaction, { ...score, userId, handle, updatedAtMs: nowMs });
    }
    return handle;
  });
}

/** Reads two counts and the top rows from one snapshot, so that they agree with each other. */
export function readRanking(firestore: Firestore, { periodKey, salesBucketUsd }: MonthlyScore) {
  const periodRows = getCollections(firestore).rows.where('periodKey', '==', periodKey);
  return firestore.runTransaction(
    async (transaction) => {
      const [allRows, higherRows, topRows] = await Promise.all([
        transaction.get(periodRows.count()),
        transaction.get(periodRows.where('salesBucketUsd', '>', salesBucketUsd).count()),
        transaction.get(
          periodRows.orderBy('salesBucketUsd', 'desc').orderBy('handle').limit(LEADER_COUNT),
        ),
      ]);
      return {
        rowCount: allRows.data().count,
        higherRowCount: higherRows.data().count,
        topRows: topRows.docs.map((document) => document.data()),
      };
    },
    { readOnly: true },
  );
}

/** Deletes the user's rows of every period and frees the handle. */
export function deleteLeaderboardRows(firestore: Firestore, userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const references = await listMemberDocuments(firestore, transaction, userId);
    for (const reference of references) transaction.delete(reference);
  });
}
