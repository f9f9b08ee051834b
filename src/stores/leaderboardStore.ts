import { z } from 'zod';
import { standingSchema } from '../../core/contracts/leaderboard';
import { onAccountRemoved } from './accountsStore';
import { createPersistedStore } from './createPersistedStore';

const leaderboardStateSchema = z.object({
  /** Set before a join is sent, because the server may have an entry even if its reply is lost. */
  isOptedIn: z.boolean(),
  /** Null until the server has confirmed the membership. */
  standing: standingSchema.extend({ fetchedAtMs: z.int() }).nullable(),
  /** Why the last membership ended, until the seller dismisses the notice. */
  exitReason: z.enum(['left', 'removed']).nullable(),
});

export const OPTED_OUT_STATE = { isOptedIn: false, standing: null, exitReason: null };

export const useLeaderboardStore = createPersistedStore<z.infer<typeof leaderboardStateSchema>>(
  'leaderboard',
  leaderboardStateSchema,
  OPTED_OUT_STATE,
);

// The server deletes the entry together with the user's last account.
onAccountRemoved((remainingSellerIds) => {
  if (remainingSellerIds.length === 0) useLeaderboardStore.setState(OPTED_OUT_STATE);
});
