import type { PollTask } from '../polling/pollTask';

export const pollAdsReports: PollTask = async () => null;
