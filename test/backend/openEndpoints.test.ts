import { describe, expect } from 'vitest';
import {
  MAX_BODY_BYTES,
  MAX_REQUESTS_PER_MINUTE,
  MAX_URL_LENGTH,
  countRequest,
} from '../../backend/src/routes/openEndpointLimits';
import { MAX_ACCOUNT_COUNT } from '../../core/contracts/session';
import { APPLICATION_ID } from '../../dev/credentials';
import { readAllDocuments } from '../support/serverData';
import type { TestStack } from '../support/testStack';
import { JP_SELLER_ID, US_SELLER_ID, twoSellers } from '../support/twoSellers';
import { test } from './fixtures';

const CONFIRM_PATH = `/apps/authorize/confirm/${APPLICATION_ID}`;

function buildLoginPath(callbackUri: string, amazonState = 's1'): string {
  return `login?${new URLSearchParams({ amazon_callback_uri: callbackUri, amazon_state: amazonState })}`;
}

test.beforeEach(({ stack }) => stack.control.loadScenario(twoSellers));

describe('allow-lists', () => {
  test.for(['other://signed-in', 'soldbell://signed-in/', 'soldbell://signed-in?x=1'])(
    'the return address %s is refused',
    async (redirect_uri, { stack, phone }) => {
      expect(await phone.startConsent(US_SELLER_ID, { redirect_uri })).toMatchObject({
        status: 400,
      });
      expect(await readAllDocuments(stack.firestore)).toEqual({});
    },
  );

  test('an amazon_callback_uri on another origin is refused', async ({ stack, phone }) => {
    await phone.startConsent(US_SELLER_ID);

    const page = await phone.openOauthPath(buildLoginPath(stack.addresses.appUrl + CONFIRM_PATH));

    expect(page).toMatchObject({ status: 400, url: { pathname: '/oauth/login' } });
  });
});

describe('pages', () => {
  test('a visit that starts on Amazon’s side is sent to the app', async ({ stack, phone }) => {
    const { status, html } = await phone.openOauthPath(
      buildLoginPath(stack.addresses.simulatorUrl + CONFIRM_PATH),
    );

    expect(status).toBe(200);
    expect(html).toContain('<a href="soldbell://signed-in">Open Soldbell</a>');
  });

  test('no page echoes a parameter', async ({ stack, phone }) => {
    const markup = '<b>marker</b>';
    const paths = [
      `start?redirect_uri=${markup}`,
      buildLoginPath(markup),
      buildLoginPath(stack.addresses.simulatorUrl + CONFIRM_PATH, markup),
      `callback?state=${markup}&error=${markup}`,
      markup,
    ];

    for (const path of paths) {
      const { html } = await phone.openOauthPath(path);
      expect(html).toContain('Open Soldbell');
      expect(html).not.toContain('marker');
    }
  });
});

describe('limits', () => {
  function exhaustRateLimit(endpointName: string, clientAddress: string): void {
    for (let index = 0; index < MAX_REQUESTS_PER_MINUTE; index += 1)
      countRequest(endpointName, clientAddress);
  }

  async function fetchStatus(stack: TestStack, path: string, forwardedFor: string) {
    const response = await fetch(`${stack.addresses.functionsUrl}/${path}`, {
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
      ...(path.startsWith('api/') && { method: 'POST', body: '{"data":{}}' }),
    });
    return response.status;
  }

  test.for([
    ['oauth', 'start'],
    ['oauth', 'login'],
    ['oauth', 'callback'],
    ['api', 'redeemSellerCode'],
    ['api', 'resumeSession'],
    ['api', 'disconnectAccount'],
  ])(
    '%s/%s refuses only the address that is over its rate',
    async ([functionName, endpointName], { stack }) => {
      exhaustRateLimit(endpointName, '192.0.2.1');

      expect(await fetchStatus(stack, `${functionName}/${endpointName}`, '192.0.2.1')).toBe(429);
      expect(await fetchStatus(stack, `${functionName}/${endpointName}`, '192.0.2.2')).not.toBe(
        429,
      );
    },
  );

  test('an X-Forwarded-For entry from the client does not reset the rate', async ({ stack }) => {
    exhaustRateLimit('start', '192.0.2.3');

    expect(await fetchStatus(stack, 'oauth/start', '192.0.2.4, 192.0.2.3')).toBe(429);
  });

  test('an oversized URL is refused', async ({ phone }) => {
    const page = await phone.startConsent(US_SELLER_ID, { padding: 'x'.repeat(MAX_URL_LENGTH) });

    expect(page.status).toBe(400);
  });

  test('an oversized body is refused', async ({ phone }) => {
    const request = { sealedToken: '', padding: 'x'.repeat(MAX_BODY_BYTES) };

    await expect(phone.callOperation('disconnectAccount', request)).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  test('a user cannot hold more accounts than a session can resume', async ({ stack, phone }) => {
    await phone.connectSeller(US_SELLER_ID);
    const batch = stack.firestore.batch();
    for (let index = 1; index < MAX_ACCOUNT_COUNT; index += 1) {
      batch.set(stack.firestore.doc(`accounts/A${index}`), { holderIds: [phone.userId] });
    }
    await batch.commit();

    await expect(phone.connectSeller(JP_SELLER_ID)).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });
});
