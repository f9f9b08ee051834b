import type { ResponseOf } from '../../../core/contracts/operations';
import type { SellerAccount } from '../../../core/contracts/session';
import { isHealthDue } from '../../../core/health';
import { callBackend, callBackendInBackground } from '../api/backend';
import { getNowMs } from '../deviceServices';
import { readHealthHistory, storeHealthSnapshots } from '../figures/healthHistory';

/** Adds the backend's latest snapshots to the stored history. */
export async function syncHealth(
  sellerId: string,
  sendCall = callBackend,
): Promise<ResponseOf<'refreshHealth'>> {
  const response = await sendCall('refreshHealth', { sellerId });
  await storeHealthSnapshots(sellerId, response.snapshots);
  return response;
}

/** Makes no call, and returns null, while the backend cannot have a newer snapshot. */
export async function syncHealthIfDue({ sellerId, marketplaces }: SellerAccount) {
  const histories = await Promise.all(
    marketplaces.map(({ id }) => readHealthHistory(sellerId, id)),
  );
  return isHealthDue(histories, getNowMs()) ? syncHealth(sellerId, callBackendInBackground) : null;
}
