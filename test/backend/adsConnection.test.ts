import { expect } from 'vitest';
import europe from '../scenarios/europe.json';
import { test } from './fixtures';

const [{ sellerId }] = europe.accounts;

test('ads consent connects each marketplace that has a profile', async ({ stack, phone }) => {
  await stack.control.loadScenario(europe);
  await phone.connectSeller(sellerId);

  const { connection } = await phone.connectAds(sellerId);

  expect(connection.marketplaceIds).toEqual(['A1F83G8C2ARO7P', 'A1PA6795UKMFR9', 'A13V1IB3VIYZZH']);
});
