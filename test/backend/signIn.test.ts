import { describe, expect } from 'vitest';
import { MARKETPLACES } from '../../core/marketplaces';
import { getStore } from '../../dev/simulator/stores';
import { connectNewPhone, readAllDocuments } from '../support/serverData';
import { TestPhone } from '../support/testPhone';
import { JP_SELLER_ID, US_SELLER_ID, twoSellers } from '../support/twoSellers';
import { test } from './fixtures';

/** Consent options that call `editUrl` only for the redirect to one of the backend's endpoints. */
function interceptRedirect(endpointName: string, editUrl: (url: URL) => unknown) {
  return {
    async editUrl(url: URL) {
      if (url.pathname.endsWith(`/oauth/${endpointName}`)) await editUrl(url);
    },
  };
}

test.beforeEach(({ stack }) => stack.control.loadScenario(twoSellers));

describe.for([true, false])('with loginUriHop %s', (loginUriHop) => {
  test.beforeEach(({ stack }) => stack.control.addRows({ loginUriHop }));

  test('a sign-in names the store and its retail marketplaces', async ({ phone }) => {
    const { account } = await phone.connectSeller(US_SELLER_ID);

    expect(account).toMatchObject({
      sellerId: US_SELLER_ID,
      storeName: 'Harbor Goods',
      marketplaces: [{ id: getStore('US').id }],
    });
  });

  test('an edited selling_partner_id gives no code and stores nothing', async ({
    stack,
    phone,
  }) => {
    const result = await phone.giveConsent(
      US_SELLER_ID,
      interceptRedirect('callback', (url) =>
        url.searchParams.set('selling_partner_id', JP_SELLER_ID),
      ),
    );

    expect(result).toMatchObject({ code: null, error: 'seller_unverified' });
    expect(await readAllDocuments(stack.firestore)).toEqual({});
  });

  test('Japan and Australia both stay connected, though they share a region', async ({ stack }) => {
    await stack.control.addRows({ accounts: [{ sellerId: 'A3OUTBACK', marketplaces: ['AU'] }] });
    const phone = await connectNewPhone(stack, JP_SELLER_ID, 'A3OUTBACK');

    const { accounts } = await phone.resumeSession();

    expect(accounts).toMatchObject([
      { sellerId: JP_SELLER_ID, region: 'FE' },
      { sellerId: 'A3OUTBACK', region: 'FE' },
    ]);
  });
});

describe('the consent', () => {
  test('succeeds in each of the 23 marketplaces', async ({ stack }) => {
    const accounts = MARKETPLACES.map(({ countryCode }) => ({
      sellerId: `A9${countryCode}`,
      marketplaces: [countryCode],
    }));
    await stack.control.addRows({ accounts });

    const results = await Promise.all(
      accounts.map(({ sellerId }) => new TestPhone(stack).giveConsent(sellerId)),
    );

    expect(results.filter(({ code }) => code !== null)).toHaveLength(23);
  });

  test('finds the true region when the seller chose a country of another', async ({ phone }) => {
    const startParameters = { marketplace_id: getStore('DE').id };

    const { account } = await phone.connectSeller(JP_SELLER_ID, { startParameters });

    expect(account.region).toBe('FE');
  });

  test('reports an account with no marketplace', async ({ stack, phone }) => {
    await stack.control.addRows({ accounts: [{ sellerId: 'A3EMPTY', marketplaces: [] }] });

    expect(await phone.giveConsent('A3EMPTY')).toMatchObject({ error: 'no_marketplace' });
  });

  test.for([
    ['/auth/o2/token', 503, '', 'amazon_unavailable'],
    ['/auth/o2/token', 401, '{"error":"invalid_client"}', 'server_error'],
    ['marketplaceParticipations', 403, '', 'amazon_unavailable'],
    ['marketplaceParticipations', 200, '<html>', 'amazon_unavailable'],
    ['feesEstimate', 200, '{"payload":{}}', 'seller_unverified'],
  ] as const)(
    'maps %s answering %i %j to %s',
    async ([path, status, body, error], { stack, phone }) => {
      await stack.control.forceReply({ path, status, body });

      expect(await phone.giveConsent(US_SELLER_ID)).toMatchObject({ code: null, error });
    },
  );

  test('refuses a seller id from Amazon that is not a safe document id', async ({
    stack,
    phone,
  }) => {
    const SellerId = 'A1/adsGrants/x';
    const payload = { FeesEstimateResult: { FeesEstimateIdentifier: { SellerId } } };
    await stack.control.forceReply({
      path: 'feesEstimate',
      status: 200,
      body: JSON.stringify({ payload }),
    });

    const result = await phone.giveConsent(
      US_SELLER_ID,
      interceptRedirect('callback', (url) => url.searchParams.set('selling_partner_id', SellerId)),
    );

    expect(result).toMatchObject({ code: null, error: 'seller_unverified' });
  });

  test('refuses a reconnect as a different seller, and stores nothing', async ({
    stack,
    phone,
  }) => {
    const result = await phone.giveConsent(JP_SELLER_ID, {
      startParameters: { seller_id: US_SELLER_ID },
    });

    expect(result).toMatchObject({ code: null, error: 'different_seller' });
    expect(await readAllDocuments(stack.firestore)).toEqual({});
  });

  test('reports an expired Amazon code', async ({ stack, phone }) => {
    const options = interceptRedirect('callback', () => stack.control.jumpClock(6));

    expect(await phone.giveConsent(US_SELLER_ID, options)).toMatchObject({ error: 'expired' });
  });
});

describe('the state', () => {
  test.for([
    [14, null],
    [16, 'expired'],
  ] as const)('after %i minutes gives the error %s', async ([minutes, error], { stack, phone }) => {
    const options = interceptRedirect('login', () => stack.control.jumpClock(minutes));

    const result = await phone.giveConsent(US_SELLER_ID, options);

    expect(result).toMatchObject({ error, url: { protocol: 'soldbell:' } });
  });

  test('is refused a second time', async ({ phone }) => {
    let callbackUrl: URL;
    await phone.giveConsent(
      US_SELLER_ID,
      interceptRedirect('callback', (url) => (callbackUrl = url)),
    );

    expect(await phone.navigate(callbackUrl)).toMatchObject({ status: 400 });
  });

  test('of another browser is refused', async ({ stack, phone }) => {
    const { url: foreignUrl } = await new TestPhone(stack).startConsent(US_SELLER_ID);
    const foreignState = foreignUrl.searchParams.get('state');

    const result = await phone.giveConsent(
      US_SELLER_ID,
      interceptRedirect('callback', (url) => url.searchParams.set('state', foreignState)),
    );

    expect(result).toMatchObject({ status: 400, code: null });
  });
});

describe('the authorization code', () => {
  const refusal = { code: 'code_invalid' };
  const redeemCode = (phone: TestPhone, { code, codeVerifier }) =>
    phone.callOperation('redeemSellerCode', { code, codeVerifier });

  test('is refused a second time', async ({ phone }) => {
    const consent = await phone.giveConsent(US_SELLER_ID);
    await redeemCode(phone, consent);

    await expect(redeemCode(phone, consent)).rejects.toMatchObject(refusal);
  });

  test('is refused after two minutes', async ({ stack, phone }) => {
    const consent = await phone.giveConsent(US_SELLER_ID);
    await stack.control.jumpClock(2);

    await expect(redeemCode(phone, consent)).rejects.toMatchObject(refusal);
  });

  test('is refused with the verifier of another sign-in', async ({ phone }) => {
    const { code } = await phone.giveConsent(US_SELLER_ID);
    const { codeVerifier } = await phone.giveConsent(JP_SELLER_ID);

    await expect(redeemCode(phone, { code, codeVerifier })).rejects.toMatchObject(refusal);
  });

  test('of an ads consent gives no seller session', async ({ phone }) => {
    const consent = await phone.giveConsent(US_SELLER_ID, { startParameters: { grant: 'ads' } });

    await expect(redeemCode(phone, consent)).rejects.toMatchObject(refusal);
  });

  test('of two phones, redeemed at once, ends with one account', async ({ stack }) => {
    const phones = [new TestPhone(stack), new TestPhone(stack)];
    const consents = await Promise.all(phones.map((phone) => phone.giveConsent(US_SELLER_ID)));

    await Promise.all(phones.map((phone, index) => redeemCode(phone, consents[index])));

    const { docs } = await stack.firestore.collection('accounts').get();
    expect(docs.map((document) => document.get('holderIds').length)).toEqual([2]);
  });
});

describe('the sealed token', () => {
  test('resumes the same user without a call to Amazon', async ({ stack }) => {
    const phone = await connectNewPhone(stack, US_SELLER_ID);
    const { userId } = phone;
    const previousCalls = await stack.control.listCalls();

    await phone.resumeSession();

    expect(phone.userId).toBe(userId);
    expect(await stack.control.listCalls()).toEqual(previousCalls);
  });

  test.for(['', 'dev.AAAA', 'unknownKey.AAAA', '../accounts'])(
    '%j gives no session',
    async (sealedToken, { phone }) => {
      phone.sealedTokens.set(US_SELLER_ID, sealedToken);

      await expect(phone.resumeSession()).rejects.toMatchObject({ code: 'auth_revoked' });
    },
  );

  test('still works when the response to a later sign-in is lost', async ({ phone }) => {
    const { sealedToken } = await phone.connectSeller(US_SELLER_ID);
    await phone.connectSeller(US_SELLER_ID);
    phone.sealedTokens.set(US_SELLER_ID, sealedToken);

    expect((await phone.resumeSession()).accounts).toHaveLength(1);
  });

  test('from before a disconnect stays invalid after a new sign-in', async ({ stack }) => {
    const phone = await connectNewPhone(stack, US_SELLER_ID, JP_SELLER_ID);
    const sealedTokens = [phone.sealedTokens.get(US_SELLER_ID)];
    await phone.disconnectAccount(US_SELLER_ID);
    await phone.connectSeller(US_SELLER_ID);

    await expect(phone.callOperation('resumeSession', { sealedTokens })).rejects.toMatchObject({
      code: 'auth_revoked',
    });
  });
});
