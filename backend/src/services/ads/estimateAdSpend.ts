import pLimit from 'p-limit';
import type { ResponseOf } from '../../../../core/contracts/operations';
import { getErrorCode } from '../../../../core/errors';
import type { AdsProfile } from '../../amazon/ads/profiles';
import type { BackendContext } from '../../context';
import { logFailure } from '../../logFailure';
import type { AccountCaller } from '../accounts/accountAccess';
import { requireAdsAccess, type AdsAccess } from './adsAccess';
import { fetchTodaySpend } from './todaySpend';

const MAX_CONCURRENT_PROFILE_COUNT = 4;

/** Returns its failure, so that the other profiles still get their estimates. */
async function estimateProfileSpend(
  context: BackendContext,
  access: AdsAccess,
  profile: AdsProfile,
) {
  const { marketplaceId } = profile;
  try {
    return { estimate: { marketplaceId, ...(await fetchTodaySpend(context, access, profile)) } };
  } catch (error) {
    if (getErrorCode(error) === 'ads_revoked') throw error;
    logFailure('fetchTodaySpend', error);
    return { failure: { marketplaceId, errorCode: getErrorCode(error) } };
  }
}

export async function estimateAdSpend(
  context: BackendContext,
  caller: AccountCaller,
): Promise<ResponseOf<'estimateAdSpend'>> {
  const access = await requireAdsAccess(context, caller);
  const fetchedAtMs = context.getNowMs();
  const limitConcurrency = pLimit(MAX_CONCURRENT_PROFILE_COUNT);
  const results = await Promise.all(
    access.profiles.map((profile) =>
      limitConcurrency(estimateProfileSpend, context, access, profile),
    ),
  );
  return {
    fetchedAtMs,
    estimates: results.flatMap(({ estimate }) => estimate ?? []),
    failures: results.flatMap(({ failure }) => failure ?? []),
  };
}
