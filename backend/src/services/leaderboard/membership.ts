import type { LeaderboardEntry, MonthlyScore } from '../../../../core/contracts/leaderboard';
import type { ResponseOf } from '../../../../core/contracts/operations';
import { OperationError } from '../../../../core/errors';
import { isPeriodOpen } from '../../../../core/leaderboard/periodKey';
import type { BackendContext } from '../../context';
import { deleteLeaderboardRows, saveMemberScore, saveMembership } from '../../db/leaderboard';
import type { UserCaller } from '../accounts/accountAccess';
import { readStanding } from './readStanding';

function assertLeaderboardOpen(context: BackendContext, periodKey: string): void {
  if (!context.isLeaderboardEnabled) {
    throw new OperationError('feature_unavailable', 'isLeaderboardEnabled is false');
  }
  if (!isPeriodOpen(periodKey, context.getNowMs())) {
    throw new OperationError('invalid_request', `periodKey ${periodKey} is not the current month`);
  }
}

export async function joinLeaderboard(
  context: BackendContext,
  { userId, accounts }: UserCaller,
  entry: LeaderboardEntry,
): Promise<ResponseOf<'joinLeaderboard'>> {
  assertLeaderboardOpen(context, entry.periodKey);
  const isSaved = await saveMembership(
    context.firestore,
    accounts.map(({ sellerId }) => sellerId),
    { ...entry, userId, updatedAtMs: context.getNowMs() },
  );
  if (!isSaved) return { ok: false, reason: 'handle_taken' };
  return { ok: true, standing: await readStanding(context, entry) };
}

export async function rankLeaderboard(
  context: BackendContext,
  { userId }: UserCaller,
  score: MonthlyScore,
): Promise<ResponseOf<'rankLeaderboard'>> {
  assertLeaderboardOpen(context, score.periodKey);
  const handle = await saveMemberScore(context.firestore, userId, score, context.getNowMs());
  return { standing: handle === null ? null : await readStanding(context, { ...score, handle }) };
}

/** Works while the leaderboard is switched off, and for a user whose accounts are all revoked. */
export async function leaveLeaderboard(context: BackendContext, userId: string) {
  await deleteLeaderboardRows(context.firestore, userId);
  return {};
}
