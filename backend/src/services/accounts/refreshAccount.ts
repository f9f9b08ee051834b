import type { ResponseOf } from '../../../../core/contracts/operations';
import { OperationError } from '../../../../core/errors';
import { fetchParticipations, findHomeParticipation } from '../../amazon/seller/participations';
import type { BackendContext } from '../../context';
import { addAccountMarketplaces } from '../../db/accounts';
import { recordUserSeen } from '../../db/users';
import { describeAdsConnection, refreshAdsProfiles } from '../ads/adsAccess';
import type { AccountCaller } from './accountAccess';
import { describeAccount } from './describeAccount';
import { openSellerConnection } from './sellerConnection';

/** Only adds marketplaces: removing one would silently take its history out of every total. */
async function refreshMarketplaces(context: BackendContext, { account, userId }: AccountCaller) {
  const holder = account.holders[userId];
  if (!holder) throw new OperationError('internal', 'holders lacks an entry of holderIds');
  const participations = await fetchParticipations(openSellerConnection(context, account));
  if (!participations) {
    throw new OperationError('amazon_rejected', 'getMarketplaceParticipations returned HTTP 403');
  }

  const addedIds = participations
    .map(({ marketplace }) => marketplace.id)
    .filter((id) => !account.marketplaceIds.includes(id));
  if (addedIds.length > 0)
    await addAccountMarketplaces(context.firestore, account.sellerId, addedIds);

  const marketplaceIds = [...account.marketplaceIds, ...addedIds];
  const home = findHomeParticipation(participations, holder.homeMarketplaceId);
  return {
    ...describeAccount({ ...account, marketplaceIds }, holder, context.getNowMs()),
    storeName: home?.storeName || account.sellerId,
  };
}

export async function refreshAccount(
  context: BackendContext,
  caller: AccountCaller,
): Promise<ResponseOf<'refreshAccount'>> {
  // An app that is never restarted resumes no session, and must not count as unseen.
  await recordUserSeen(context.firestore, caller.userId, context.getNowMs());
  const account = await refreshMarketplaces(context, caller);
  const adsGrant = await refreshAdsProfiles(context, caller);
  return { account, adsConnection: adsGrant && describeAdsConnection(adsGrant) };
}
