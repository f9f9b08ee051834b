import type { leaderboardOperations } from '../../../core/contracts/leaderboard';
import { OperationError } from '../../../core/errors';
import {
  joinLeaderboard,
  leaveLeaderboard,
  rankLeaderboard,
} from '../services/leaderboard/membership';
import { defineUserRoute, type Routes } from './defineRoute';

export const leaderboardRoutes: Routes<typeof leaderboardOperations> = {
  joinLeaderboard: defineUserRoute(joinLeaderboard),
  rankLeaderboard: defineUserRoute(rankLeaderboard),
  leaveLeaderboard: ({ context, userId }) => {
    if (userId === null) throw new OperationError('unauthenticated', 'request has no ID token');
    return leaveLeaderboard(context, userId);
  },
};
