import { IANAZone } from 'luxon';
import { z } from 'zod';
import { findMarketplace, type MarketplaceId } from '../../../../core/marketplaces';
import { adsIdSchema, callAdsApi, parseAdsResponse, type AdsConnection } from './adsApi';
import { fetchAllPages } from './fetchAllPages';

export type AdsProfile = {
  profileId: string;
  marketplaceId: MarketplaceId;
  /** Sets the reporting day, and can differ from the marketplace's zone. */
  timeZone: string;
  isWritable: boolean;
  /** Null when Amazon lists no advertiser account for the profile, which then has no reports. */
  advertiserAccountId: string | null;
};

const profilesSchema = z.array(
  z.object({
    profileId: adsIdSchema,
    // An unknown zone would invalidate the dates of every report of the advertiser account.
    timezone: z.string().refine(IANAZone.isValidZone).nullish().catch(null),
    accountInfo: z
      .object({
        marketplaceStringId: z.string().nullish(),
        id: z.string().nullish(),
        type: z.string().nullish(),
        subType: z.string().nullish(),
      })
      .nullish(),
  }),
);

const advertiserAccountsSchema = z.object({
  advertiserAccounts: z
    .array(
      z.object({
        advertiserAccountId: z.string(),
        alternateIds: z.array(z.object({ profileId: adsIdSchema.nullish() })).nullish(),
      }),
    )
    .nullish(),
  nextToken: z.string().nullish(),
});

async function listProfiles(connection: AdsConnection, accessLevel: 'view' | 'edit') {
  const response = await callAdsApi(connection, {
    operationName: 'listProfiles',
    path: `/v2/profiles?accessLevel=${accessLevel}`,
  });
  return parseAdsResponse(response, profilesSchema);
}

async function listAdvertiserAccounts(connection: AdsConnection, filter: object) {
  const operationName = 'queryAdvertiserAccounts';
  const pages = await fetchAllPages(operationName, async (nextToken) => {
    const response = await callAdsApi(connection, {
      operationName,
      path: '/adsApi/v1/query/advertiserAccounts',
      json: { ...filter, maxResults: 100, nextToken },
    });
    return parseAdsResponse(response, advertiserAccountsSchema);
  });
  return pages.flatMap(({ advertiserAccounts }) => advertiserAccounts ?? []);
}

/** Maps profile ids to advertiser account ids, preferring a global account. */
async function fetchAdvertiserAccountIds(connection: AdsConnection): Promise<Map<string, string>> {
  const accountIds = new Map<string, string>();
  // An empty filter lists global accounts only.
  for (const filter of [{}, { isGlobalAccountFilter: { include: [false] } }]) {
    const accounts = await listAdvertiserAccounts(connection, filter);
    for (const { advertiserAccountId, alternateIds } of accounts) {
      for (const { profileId } of alternateIds ?? []) {
        if (profileId && !accountIds.has(profileId)) accountIds.set(profileId, advertiserAccountId);
      }
    }
  }
  return accountIds;
}

/** A login can also see agencies' and other businesses' profiles, which are left out. */
export async function fetchSellerProfiles(
  connection: AdsConnection,
  sellerId: string,
): Promise<AdsProfile[]> {
  const [viewable, editable] = await Promise.all([
    listProfiles(connection, 'view'),
    listProfiles(connection, 'edit'),
  ]);
  const profilesById = new Map(
    [...viewable, ...editable].map((profile) => [profile.profileId, profile]),
  );

  const profiles = [...profilesById.values()].flatMap(({ profileId, timezone, accountInfo }) => {
    const marketplace = findMarketplace(accountInfo?.marketplaceStringId ?? '');
    const isOwnProfile =
      accountInfo?.type === 'seller' && accountInfo.id === sellerId && !accountInfo.subType;
    if (!marketplace || !isOwnProfile) return [];
    const isWritable = editable.some((profile) => profile.profileId === profileId);
    return {
      profileId,
      marketplaceId: marketplace.id,
      timeZone: timezone ?? marketplace.timeZone,
      isWritable,
    };
  });
  if (profiles.length === 0) return [];

  const accountIds = await fetchAdvertiserAccountIds(connection);
  return profiles.map((profile) => ({
    ...profile,
    advertiserAccountId: accountIds.get(profile.profileId) ?? null,
  }));
}
