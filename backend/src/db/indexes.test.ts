import { readFileSync, readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';

// The emulator enforces no index, so each query is listed here with the fields that it uses.
const QUERIES = [
  { collection: 'users', fields: ['lastSeenAtMs'] },
  { collection: 'users', fields: ['sealKeyIds'] },
  { collection: 'accounts', fields: ['holderIds'] },
  { collection: 'accounts', fields: ['revokedAtMs'] },
  { collection: 'accounts', fields: ['pollDueAtMs'] },
  { collection: 'accounts', fields: ['encryptedRefreshToken'] },
  { collection: 'adsGrants', fields: ['encryptedRefreshToken'], scope: 'COLLECTION_GROUP' },
  { collection: 'entitlement', fields: ['purchaseKey'], scope: 'COLLECTION_GROUP' },
  { collection: 'pendingSignIns', fields: ['expiresAt'] },
  { collection: 'authorizationCodes', fields: ['expiresAt'] },
  { collection: 'cleanupJobs', fields: ['dueAtMs'] },
  { collection: 'pushOutbox', fields: ['tickMs'] },
  { collection: 'pushOutbox', fields: ['userId'] },
  { collection: 'reportQueues', fields: ['sellerIds'] },
  { collection: 'leaderboardRows', fields: ['userId'] },
  { collection: 'leaderboardRows', fields: ['periodKey'] },
  { collection: 'leaderboardRows', fields: ['periodKey', 'salesBucketUsd'] },
  { collection: 'leaderboardRows', fields: ['periodKey', '-salesBucketUsd', 'handle'] },
];

/** Update this together with `QUERIES`. */
const QUERY_CLAUSE_COUNT = 17;

const EXPIRING_COLLECTIONS = [
  'pendingSignIns',
  'authorizationCodes',
  'pollJobs',
  'notifiedOrders',
  'pushOutbox',
  'leaderboardRows',
];

// Without an override, Firestore indexes each field within its own collection.
const AUTOMATIC_INDEXES = [{ order: 'ASCENDING', queryScope: 'COLLECTION' }];

test('no query clause was added since the table was written', () => {
  const source = readdirSync(__dirname)
    .filter((fileName) => !fileName.endsWith('.test.ts'))
    .map((fileName) => readFileSync(`${__dirname}/${fileName}`, 'utf8'))
    .join('');

  expect(source.match(/\.(where|orderBy)\(/g)).toHaveLength(QUERY_CLAUSE_COUNT);
});

test.each(QUERIES.filter(({ fields }) => fields.length === 1))(
  '$collection has a single-field index on $fields',
  ({ collection, fields, scope = 'COLLECTION' }) => {
    const override = fieldOverrides.find(
      ({ collectionGroup, fieldPath }) => collectionGroup === collection && fieldPath === fields[0],
    );

    expect(override?.indexes ?? AUTOMATIC_INDEXES).toContainEqual({
      order: 'ASCENDING',
      queryScope: scope,
    });
  },
);

test.each(QUERIES.filter(({ fields }) => fields.length > 1))(
  '$collection has a composite index on $fields',
  ({ collection, fields }) => {
    expect(indexes).toContainEqual({
      collectionGroup: collection,
      queryScope: 'COLLECTION',
      fields: fields.map((field) => ({
        fieldPath: field.replace('-', ''),
        order: field.startsWith('-') ? 'DESCENDING' : 'ASCENDING',
      })),
    });
  },
);

test.each(EXPIRING_COLLECTIONS)('%s has an expiry policy', (collectionGroup) => {
  expect(fieldOverrides).toContainEqual(
    expect.objectContaining({ collectionGroup, fieldPath: 'expiresAt', ttl: true }),
  );
});
