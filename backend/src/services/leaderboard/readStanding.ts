import type { LeaderboardEntry, Standing } from '../../../../core/contracts/leaderboard';
import type { BackendContext } from '../../context';
import { readRanking } from '../../db/leaderboard';

export async function readStanding(
  context: BackendContext,
  entry: LeaderboardEntry,
): Promise<Standing> {
  const { rowCount, higherRowCount, topRows } = await readRanking(context.firestore, entry);
  const rank = higherRowCount + 1;
  // A concurrent leave can delete the caller's own row before it is counted.
  const memberCount = Math.max(rowCount, rank);
  return {
    entry,
    rank,
    memberCount,
    percentile: Math.floor((100 * (memberCount - higherRowCount)) / memberCount),
    leaders: topRows.map(({ handle, salesBucketUsd }) => ({
      handle,
      rank: topRows.findIndex((row) => row.salesBucketUsd === salesBucketUsd) + 1,
    })),
  };
}
