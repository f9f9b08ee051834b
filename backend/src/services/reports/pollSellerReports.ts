import { findMinimum } from '../../../../core/lists';
import { HEALTH_QUEUE } from '../health/refreshHealth';
import type { PollTask } from '../polling/pollTask';
import { RETURNS_QUEUE } from '../returns/returnsQueue';
import { advanceSellerQueue } from './sellerReportDriver';

/** Advances the reports that are already queued, so that they are ready when a phone returns. */
export const pollSellerReports: PollTask = async (context, account) => {
  const health = await advanceSellerQueue(context, account, HEALTH_QUEUE);
  const returns = await advanceSellerQueue(context, account, RETURNS_QUEUE);
  return findMinimum([health.nextDueAtMs, returns.nextDueAtMs]);
};
