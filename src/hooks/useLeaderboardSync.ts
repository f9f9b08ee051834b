import { skipToken, useQuery } from '@tanstack/react-query';
import type { MonthlyScore } from '../../core/contracts/leaderboard';
import { SYNC_KEY } from '../services/queryClient';
import { syncChangedScore, syncStanding } from '../services/sync/syncLeaderboard';
import { useLeaderboardStore } from '../stores/leaderboardStore';
import { useServerFeaturesStore } from '../stores/serverFeaturesStore';

function useIsParticipating(): boolean {
  const isOptedIn = useLeaderboardStore((state) => state.isOptedIn);
  const isEnabled = useServerFeaturesStore((state) => state.isLeaderboardEnabled);
  return isOptedIn && isEnabled;
}

/** Keeps a member's bucket current, so that they are ranked without opening the leaderboard. */
export function useLeaderboardSync(): void {
  useQuery({
    queryKey: [SYNC_KEY, 'leaderboard', 'score'],
    queryFn: () => syncChangedScore().then(() => null),
    enabled: useIsParticipating(),
    notifyOnChangeProps: [],
  });
}

/** Fetches a member's rank on mount and whenever `score` changes. */
export function useStandingSync(score: MonthlyScore | null) {
  return useQuery({
    queryKey: [SYNC_KEY, 'leaderboard', 'standing', score],
    queryFn: score ? () => syncStanding(score).then(() => null) : skipToken,
    enabled: useIsParticipating(),
  });
}
