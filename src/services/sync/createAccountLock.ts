import pLimit, { type LimitFunction } from 'p-limit';

/** Returns a function that runs each account's tasks one at a time. */
export function createAccountLock() {
  const limitsBySellerId = new Map<string, LimitFunction>();
  return <Result>(sellerId: string, runTask: () => Promise<Result>): Promise<Result> => {
    const limitConcurrency = limitsBySellerId.get(sellerId) ?? pLimit(1);
    limitsBySellerId.set(sellerId, limitConcurrency);
    return limitConcurrency(runTask);
  };
}
