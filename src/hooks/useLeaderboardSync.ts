import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { MonthlyScore } from '../../core/contracts/leaderboard';
import { SYNC_KEY, queryClient } from '../services/queryClient';
import { syncChangedScore, syncStanding } from '../services/sync/syncLeaderboard';
import { useLeaderboardStore } from '../stores/leaderboardStore';
import { useSalesProgressStore } from '../stores/salesProgressStore';
import { useServerFeaturesStore } from '../stores/serverFeaturesStore';

function useIsParticipating(): boolean {
  const isOptedIn = useLeaderboardStore((state) => state.isOptedIn);
  const isEnabled = useServerFeaturesStore((state) => state.isLeaderboardEnabled);
  return isOptedIn && isEnabled;
}

/** Checks a member's bucket after each sales sync, so they are ranked without opening the screen. */
export function useLeaderboardSync(): void {
  const isParticipating = useIsParticipating();
  useEffect(() => {
    if (!isParticipating) return;
    return useSalesProgressStore.subscribe(({ syncingKeys }) => {
      if (syncingKeys.length > 0) return;
      void queryClient.prefetchQuery({
        queryKey: [SYNC_KEY, 'leaderboard', 'score'],
        queryFn: () => syncChangedScore().then(() => null),
        // The next sales sync tries again.
        retry: false,
      });
    });
  }, [isParticipating]);
}

/** Fetches a member's rank on mount and whenever `score` changes. */
export function useStandingSync(score: MonthlyScore | null) {
  return useQuery({
    queryKey: [SYNC_KEY, 'leaderboard', 'standing', score],
    queryFn: score ? () => syncStanding(score).then(() => null) : skipToken,
    enabled: useIsParticipating(),
  });
}
