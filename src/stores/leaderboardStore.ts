import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

export const useLeaderboardStore = createPersistedStore('leaderboard', z.object({}), {});
