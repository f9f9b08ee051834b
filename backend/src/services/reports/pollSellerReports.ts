import type { PollTask } from '../polling/pollTask';

export const pollSellerReports: PollTask = async () => null;
