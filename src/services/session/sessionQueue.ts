import pLimit from 'p-limit';

/**
 * Runs sign-ins, their return links and account recovery one at a time. Android gives a return
 * link to both the browser session and the app's own listener, and only the first may redeem it.
 */
export const runSessionTask = pLimit(1);
