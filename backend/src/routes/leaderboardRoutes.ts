import type { leaderboardOperations } from '../../../core/contracts/leaderboard';
import type { Routes } from './defineRoute';

export const leaderboardRoutes: Routes<typeof leaderboardOperations> = {};
