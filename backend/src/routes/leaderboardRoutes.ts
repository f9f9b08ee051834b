import type { leaderboardOperations } from '../../../core/contracts/leaderboard';
import {
  joinLeaderboard,
  leaveLeaderboard,
  rankLeaderboard,
} from '../services/leaderboard/membership';
import { defineUserRoute, requireUserId, type Routes } from './defineRoute';

export const leaderboardRoutes: Routes<typeof leaderboardOperations> = {
  joinLeaderboard: defineUserRoute(joinLeaderboard),
  rankLeaderboard: defineUserRoute(rankLeaderboard),
  leaveLeaderboard: ({ context, userId }) => leaveLeaderboard(context, requireUserId(userId)),
};
