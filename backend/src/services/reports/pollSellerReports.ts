import { HEALTH_QUEUE } from '../health/refreshHealth';
import type { PollTask } from '../polling/pollTask';
import { advanceSellerQueue } from './sellerReportDriver';

/** Advances the reports that are already queued, so that they are ready when a phone returns. */
export const pollSellerReports: PollTask = async (context, account) => {
  return (await advanceSellerQueue(context, account, HEALTH_QUEUE)).nextDueAtMs;
};
