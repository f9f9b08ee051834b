import { describe, expect } from 'vitest';
import { saveAdsGrant } from '../../backend/src/db/adsGrants';
import { getStore } from '../../dev/simulator/stores';
import { connectNewPhone, serializeAllDocuments } from '../support/serverData';
import { DAY_MINUTES } from '../support/subscription';
import type { TestStack } from '../support/testStack';
import { JP_SELLER_ID, US_SELLER_ID, twoSellers, usAccount } from '../support/twoSellers';
import { test } from './fixtures';

const US = getStore('US').id;
const CA = getStore('CA').id;
const ownAccountInfo = { type: 'seller', id: US_SELLER_ID, marketplaceStringId: US };

function forceProfiles(stack: TestStack, accountInfos: object[]) {
  const profiles = accountInfos.map((accountInfo, index) => ({
    profileId: index + 1,
    accountInfo,
  }));
  return stack.control.forceReply({
    path: '/v2/profiles',
    status: 200,
    body: JSON.stringify(profiles),
  });
}

test.beforeEach(async ({ stack, phone }) => {
  await stack.control.loadScenario(twoSellers);
  await stack.control.addRows({ accounts: [{ ...usAccount, marketplaces: ['US', 'CA'] }] });
  await phone.connectSeller(US_SELLER_ID);
});

describe('the ads consent', () => {
  test('connects each marketplace that has a profile', async ({ phone }) => {
    const { connection } = await phone.connectAds(US_SELLER_ID);

    expect(connection.marketplaceIds).toEqual([US]);
  });

  test('stores nothing for a login with no profile of this seller', async ({ stack, phone }) => {
    expect(await phone.connectAds(US_SELLER_ID, JP_SELLER_ID)).toEqual({ connection: null });
    expect(await serializeAllDocuments(stack)).not.toContain('adsGrants');
  });

  test.for([
    { type: 'agency' },
    { id: 'A2OTHER' },
    { subType: 'AMAZON_ATTRIBUTION' },
    { marketplaceStringId: 'ZZ' },
  ])('leaves out a profile with %j', async (fields, { stack, phone }) => {
    await forceProfiles(stack, [
      { ...ownAccountInfo, marketplaceStringId: CA, ...fields },
      ownAccountInfo,
    ]);

    const { connection } = await phone.connectAds(US_SELLER_ID);

    expect(connection.marketplaceIds).toEqual([US]);
  });

  test('keeps every digit of a 64-bit profile id', async ({ stack, phone }) => {
    const body = `[{"profileId":144115188075855873,"accountInfo":${JSON.stringify(ownAccountInfo)}}]`;
    await stack.control.forceReply({ path: '/v2/profiles', status: 200, body });

    await phone.connectAds(US_SELLER_ID);

    expect(await serializeAllDocuments(stack)).toContain('"144115188075855873"');
  });

  test.for([
    ['access_denied', 'access_denied'],
    ['invalid_scope', 'app_not_approved'],
    ['temporarily_unavailable', 'amazon_unavailable'],
  ])('reports Amazon’s %s as %s', async ([oauthError, expectedError], { phone }) => {
    const consentPage = await phone.startConsent(US_SELLER_ID, { grant: 'ads' });
    const state = consentPage.url.searchParams.get('state');

    const { url } = await phone.openOauthPath(`callback?error=${oauthError}&state=${state}`);

    expect(url.searchParams.get('error')).toBe(expectedError);
  });

  test('of one phone gives another holder no ads', async ({ stack, phone }) => {
    await phone.connectAds(US_SELLER_ID);

    const otherPhone = await connectNewPhone(stack, US_SELLER_ID);

    expect((await otherPhone.refreshAccount(US_SELLER_ID)).adsConnection).toBeNull();
  });

  test('stores no token for an account that was disconnected meanwhile', async ({
    stack,
    phone,
  }) => {
    const grant = {
      userId: phone.userId,
      encryptedRefreshToken: 'token',
      consentedAtMs: 0,
      revokedAtMs: null,
      profiles: [],
    };
    await phone.disconnectAccount(US_SELLER_ID);

    expect(await saveAdsGrant(stack.firestore, US_SELLER_ID, grant)).toBe(false);
    expect(await serializeAllDocuments(stack)).not.toContain('adsGrants');
  });
});

describe('refreshAccount', () => {
  test.beforeEach(({ phone }) => phone.connectAds(US_SELLER_ID));

  test('adds the profile of a marketplace that started advertising', async ({ stack, phone }) => {
    await stack.control.addRows({
      campaigns: [{ id: '12', marketplace: 'CA', name: 'Launch', dailyBudget: '5.00' }],
    });

    const { adsConnection } = await phone.refreshAccount(US_SELLER_ID);

    expect(adsConnection.marketplaceIds).toEqual([US, CA]);
  });

  test('keeps a profile that Amazon stops listing', async ({ stack, phone }) => {
    await forceProfiles(stack, []);

    const { adsConnection } = await phone.refreshAccount(US_SELLER_ID);

    expect(adsConnection.marketplaceIds).toEqual([US]);
  });

  test('reports a revoked ads grant without revoking the account', async ({ stack, phone }) => {
    await stack.control.revokeGrant(US_SELLER_ID, 'ads');

    expect(await phone.refreshAccount(US_SELLER_ID)).toMatchObject({ adsConnection: null });
  });

  test('reports a year-old ads grant', async ({ stack, phone }) => {
    await stack.control.jumpClock(365 * DAY_MINUTES);

    expect(await phone.refreshAccount(US_SELLER_ID)).toMatchObject({ adsConnection: null });
  });
});
