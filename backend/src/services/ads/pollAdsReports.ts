import { getErrorCode } from '../../../../core/errors';
import { findMinimum } from '../../../../core/lists';
import type { PollTask } from '../polling/pollTask';
import { advanceReportQueue } from '../reports/advanceReportQueue';
import { listAdsAccesses } from './adsAccess';
import { listAdsQueues } from './adsQueue';

/** Advances each of the account's ads queues once, with the first holder's grant that works. */
export const pollAdsReports: PollTask = async (context, account) => {
  const queues = (await listAdsAccesses(context, account)).flatMap(listAdsQueues);
  const dueTimesByQueueId = new Map<string, number | null>();
  for (const { queueId, driver } of queues) {
    if (dueTimesByQueueId.has(queueId)) continue;
    try {
      const { nextDueAtMs } = await advanceReportQueue(context, queueId, driver);
      dueTimesByQueueId.set(queueId, nextDueAtMs);
    } catch (error) {
      if (getErrorCode(error) !== 'ads_revoked') throw error;
    }
  }
  return findMinimum([...dueTimesByQueueId.values()]);
};
