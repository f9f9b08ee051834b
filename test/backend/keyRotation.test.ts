import { expect } from 'vitest';
import { isKeyInUse } from '../../backend/src/services/accounts/keyRotation';
import { runMaintenanceAfter } from '../support/serverData';
import { DAY_MINUTES } from '../support/subscription';
import { US_SELLER_ID, twoSellers } from '../support/twoSellers';
import { test } from './fixtures';

// One id is a prefix of the other, which the query for a key's tokens must tell apart.
const oldKey = { id: 'k1', bytes: Buffer.alloc(32, 'old') };
const newKey = { id: 'k10', bytes: Buffer.alloc(32, 'new') };

test.beforeEach(async ({ stack, phone }) => {
  await stack.control.loadScenario(twoSellers);
  stack.contextOverrides.keyring = [oldKey];
  await phone.connectSeller(US_SELLER_ID);
  await phone.connectAds(US_SELLER_ID);
  stack.contextOverrides.keyring = [newKey, oldKey];
});

test('a seller keeps both consents through a whole rotation', async ({ stack, phone }) => {
  await runMaintenanceAfter(stack, 0);
  await phone.resumeSession();

  stack.contextOverrides.keyring = [newKey];

  await phone.resumeSession();
  expect((await phone.refreshAccount(US_SELLER_ID)).adsConnection).not.toBeNull();
});

test('the old key is in use until the phone presents its resealed token', async ({
  stack,
  phone,
}) => {
  const context = await stack.createContext();
  await runMaintenanceAfter(stack, 0);

  await phone.resumeSession();
  expect(await isKeyInUse(context, oldKey.id)).toBe(true);

  await phone.resumeSession();
  expect(await isKeyInUse(context, oldKey.id)).toBe(false);
});

test('a key that was removed too early is our fault, not a revocation', async ({
  stack,
  phone,
}) => {
  stack.contextOverrides.keyring = [newKey];

  await expect(phone.refreshAccount(US_SELLER_ID)).rejects.toMatchObject({ code: 'internal' });
  await expect(phone.resumeSession()).rejects.toMatchObject({ code: 'internal' });
});

test('a phone that returns after its user and key are gone is asked to reconnect', async ({
  stack,
  phone,
}) => {
  await runMaintenanceAfter(stack, 90 * DAY_MINUTES);

  stack.contextOverrides.keyring = [newKey];

  await expect(phone.resumeSession()).rejects.toMatchObject({ code: 'auth_revoked' });
});

test('a seller can sign in again after a leaked key is replaced', async ({ stack, phone }) => {
  stack.contextOverrides.keyring = [{ ...newKey, id: oldKey.id }];
  await expect(phone.resumeSession()).rejects.toMatchObject({ code: 'auth_revoked' });

  await phone.connectSeller(US_SELLER_ID);

  expect((await phone.refreshAccount(US_SELLER_ID)).account.sellerId).toBe(US_SELLER_ID);
});
