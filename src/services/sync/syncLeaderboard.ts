import pLimit from 'p-limit';
import type { LeaderboardEntry, MonthlyScore, Standing } from '../../../core/contracts/leaderboard';
import { getErrorCode } from '../../../core/errors';
import { calculateMonthlyScore } from '../../../core/leaderboard/monthlyScore';
import { getChannels } from '../../stores/accountsStore';
import { OPTED_OUT_STATE, useLeaderboardStore } from '../../stores/leaderboardStore';
import { useServerFeaturesStore } from '../../stores/serverFeaturesStore';
import { callBackend } from '../api/backend';
import { getNowMs } from '../deviceServices';
import { salesTable } from '../figures/salesTable';

const limitCalls = pLimit(1);

/** Runs one call at a time, so that a late rank reply cannot undo a join or a leave. */
async function runLeaderboardCall<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await limitCalls(call);
  } catch (error) {
    if (getErrorCode(error) === 'feature_unavailable') {
      useServerFeaturesStore.setState({ isLeaderboardEnabled: false });
    }
    throw error;
  }
}

function saveStanding(standing: Standing): void {
  // The last account may have been disconnected during the call.
  if (!useLeaderboardStore.getState().isOptedIn) return;
  useLeaderboardStore.setState({ standing: { ...standing, fetchedAtMs: getNowMs() } });
}

function isScoreSent({ periodKey, salesBucketUsd }: MonthlyScore): boolean {
  const entry = useLeaderboardStore.getState().standing?.entry;
  return entry?.periodKey === periodKey && entry.salesBucketUsd === salesBucketUsd;
}

export function joinLeaderboard(entry: LeaderboardEntry): Promise<'joined' | 'handle_taken'> {
  return runLeaderboardCall(async () => {
    const wasOptedIn = useLeaderboardStore.getState().isOptedIn;
    useLeaderboardStore.setState({ isOptedIn: true, exitReason: null });
    const response = await callBackend('joinLeaderboard', entry);
    if (!response.ok) {
      useLeaderboardStore.setState({ isOptedIn: wasOptedIn });
      return response.reason;
    }
    saveStanding(response.standing);
    return 'joined';
  });
}

export function leaveLeaderboard(): Promise<void> {
  return runLeaderboardCall(async () => {
    await callBackend('leaveLeaderboard', {});
    useLeaderboardStore.setState({ ...OPTED_OUT_STATE, exitReason: 'left' });
  });
}

/** Sends `score` and stores the resulting rank. It sends nothing unless the seller has opted in. */
export function syncStanding(score: MonthlyScore): Promise<void> {
  const initialStanding = useLeaderboardStore.getState().standing;
  return runLeaderboardCall(async () => {
    const { isOptedIn, standing: storedStanding } = useLeaderboardStore.getState();
    const wasRankedWhileQueued = storedStanding !== initialStanding && isScoreSent(score);
    if (!isOptedIn || wasRankedWhileQueued) return;

    const { standing } = await callBackend('rankLeaderboard', score);
    if (standing) return saveStanding(standing);
    useLeaderboardStore.setState((state) => ({
      ...OPTED_OUT_STATE,
      exitReason: state.standing ? 'removed' : null,
    }));
  });
}

/** Calls the backend only when the stored rows give another month or bucket than was last sent. */
export async function syncChangedScore(): Promise<void> {
  const channelSales = await Promise.all(
    getChannels().map(async (channel) => ({
      channel,
      ...(await salesTable.readSeries(channel, 'recent')),
    })),
  );
  const score = calculateMonthlyScore(channelSales);
  if (score && !isScoreSent(score)) await syncStanding(score);
}
