import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { MARKETPLACES, REGIONS } from '../../core/marketplaces';
import { PORTS } from '../../dev/addresses';

const DE = 'A1PA6795UKMFR9';
const SETTINGS_PATH = 'users/owner/alertSettings/A1';
const ENTITLEMENT_PATH = 'users/owner/entitlement/current';
const VALID_SETTINGS = {
  saleMarketplaceIds: [DE],
  healthMarketplaceIds: [],
  spendLimitsMinor: { [DE]: 5000 },
};

/** One document of every other collection that backend/src/db uses, and of one that it does not. */
const SERVER_ONLY_PATHS = [
  'accounts/A1',
  'accounts/A1/adsGrants/owner',
  'accounts/A1/alertRecipients/owner',
  'accounts/A1/health/latest',
  'accounts/A1/notifiedOrders/111',
  'accounts/A1/pollCursors/orders',
  'accounts/A1/pollJobs/60000',
  'accounts/A1/pushOutbox/push',
  'accounts/A1/rateBuckets/getOrderMetrics',
  'authorizationCodes/hash',
  'cleanupJobs/job',
  'leaderboardHandles/BriskOtter482',
  'leaderboardMembers/owner',
  'leaderboardRows/owner_2027-01',
  'pendingSignIns/hash',
  'reportQueues/queue',
  'users/owner',
  'users/owner/unknown/document',
];

type Caller = 'owner' | 'other' | 'nobody';
type Client = ReturnType<ReturnType<RulesTestEnvironment['unauthenticatedContext']>['firestore']>;

let environment: RulesTestEnvironment;
let clients: Record<Caller, Client>;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 8)}`,
    firestore: {
      host: '127.0.0.1',
      port: PORTS.firestore,
      rules: readFileSync('backend/firestore.rules', 'utf8'),
    },
  });
  clients = {
    owner: environment.authenticatedContext('owner').firestore(),
    other: environment.authenticatedContext('other').firestore(),
    nobody: environment.unauthenticatedContext().firestore(),
  };
  await environment.withSecurityRulesDisabled(async (context) => {
    const server = context.firestore();
    // Both users hold the account, so that only ownership separates them.
    const fields = { userId: 'owner', holderIds: ['owner', 'other'] };
    for (const path of [...SERVER_ONLY_PATHS, ENTITLEMENT_PATH]) await server.doc(path).set(fields);
    await server.doc('accounts/FOREIGN').set({ holderIds: ['other'] });
  });
});

afterAll(async () => {
  await environment.clearFirestore();
  await environment.cleanup();
});

async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    expect(error).toMatchObject({ code: 'permission-denied' });
    return false;
  }
}

async function listAllowedOperations(caller: Caller, path: string): Promise<string[]> {
  const reference = clients[caller].doc(path);
  const operations = {
    get: () => reference.get({ source: 'server' }),
    list: () => reference.parent.get({ source: 'server' }),
    listGroup: () => clients[caller].collectionGroup(reference.parent.id).get({ source: 'server' }),
    createSibling: () => reference.parent.doc('new').set(VALID_SETTINGS),
    set: () => reference.set(VALID_SETTINGS),
    update: () => reference.update({ healthMarketplaceIds: [DE] }),
    delete: () => reference.delete(),
  };
  const allowedNames = [];
  for (const [name, runOperation] of Object.entries(operations)) {
    if (await isAllowed(runOperation())) allowedNames.push(name);
  }
  return allowedNames;
}

describe.each(['other', 'nobody'] as const)('caller %s', (caller) => {
  test.each([...SERVER_ONLY_PATHS, SETTINGS_PATH, ENTITLEMENT_PATH])(
    'has no access to %s',
    async (path) => {
      expect(await listAllowedOperations(caller, path)).toEqual([]);
    },
  );
});

describe('the owner', () => {
  test.each(SERVER_ONLY_PATHS)('has no access to %s', async (path) => {
    expect(await listAllowedOperations('owner', path)).toEqual([]);
  });

  test('can only read the entitlement', async () => {
    expect(await listAllowedOperations('owner', ENTITLEMENT_PATH)).toEqual(['get']);
  });

  test('reads and writes the alert settings', async () => {
    expect(await listAllowedOperations('owner', SETTINGS_PATH)).toEqual([
      'get',
      'list',
      'set',
      'update',
      'delete',
    ]);
  });
});

describe('alert settings', () => {
  const canWrite = (settings: object, path = SETTINGS_PATH) =>
    isAllowed(clients.owner.doc(path).set(settings));
  const listRegionIds = (region: string) =>
    MARKETPLACES.filter((marketplace) => marketplace.region === region).map(({ id }) => id);
  const mapToLimit = (ids: string[], limitMinor: number) =>
    Object.fromEntries(ids.map((id) => [id, limitMinor]));

  test.each(REGIONS)('may cover every marketplace of %s, at the largest limit', async (region) => {
    const ids = listRegionIds(region);
    const spendLimitsMinor = mapToLimit(ids, 999_999_999_999);

    expect(
      await canWrite({ saleMarketplaceIds: ids, healthMarketplaceIds: ids, spendLimitsMinor }),
    ).toBe(true);
  });

  test('are refused for an account that the user does not hold', async () => {
    expect(await canWrite(VALID_SETTINGS, 'users/owner/alertSettings/FOREIGN')).toBe(false);
  });

  test('are refused without all of their fields', async () => {
    expect(await canWrite({ saleMarketplaceIds: [DE] })).toBe(false);
  });

  test.each([
    { spendCounters: {} },
    { saleMarketplaceIds: DE },
    { saleMarketplaceIds: Array(17).fill(DE) },
    { healthMarketplaceIds: ['UNKNOWN'] },
    { spendLimitsMinor: [5000] },
    { spendLimitsMinor: { UNKNOWN: 5000 } },
    ...[0, -1, 50.5, '5000', null, 1e12].map((limit) => ({ spendLimitsMinor: { [DE]: limit } })),
  ])('are refused with %j', async (fields) => {
    expect(await canWrite({ ...VALID_SETTINGS, ...fields })).toBe(false);
  });

  test.each(listRegionIds('EU'))('are refused when only the limit of %s is invalid', async (id) => {
    const spendLimitsMinor = { ...mapToLimit(listRegionIds('EU'), 5000), [id]: 0 };

    expect(await canWrite({ ...VALID_SETTINGS, spendLimitsMinor })).toBe(false);
  });
});
