import { MINUTE_MS } from '../../../../core/time';
import type { BackendContext } from '../../context';
import { listDueSellerIds } from '../../db/pollSchedule';
import { runMaintenance } from '../accounts/runMaintenance';

/** Hands the due accounts to `dispatchPolls`, with the minute for which the tick was scheduled. */
export async function runPollTick(
  context: BackendContext,
  scheduledAtMs: number,
  dispatchPolls: (sellerIds: string[], tickMs: number) => Promise<unknown>,
): Promise<void> {
  const tickMs = scheduledAtMs - (scheduledAtMs % MINUTE_MS);
  const sellerIds = await listDueSellerIds(context.firestore, context.getNowMs());
  if (sellerIds.length > 0) await dispatchPolls(sellerIds, tickMs);
  await runMaintenance(context, tickMs);
}
