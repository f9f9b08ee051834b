import { expect } from 'vitest';
import { test } from './fixtures';

const US = 'ATVPDKIKX0DER';
const SELLER_ID = 'A1SELLER';

test('a US order at 03:00 UTC belongs to the previous day', async ({ stack, phone }) => {
  await stack.control.loadScenario({
    now: '2027-01-07T20:00:00Z',
    accounts: [{ sellerId: SELLER_ID, marketplaces: ['US'] }],
    orders: [
      {
        id: '1',
        marketplace: 'US',
        at: '2027-01-07T03:00:00Z',
        asin: 'B1',
        quantity: 3,
        unitPrice: '19.99',
      },
    ],
  });
  await phone.connectSeller(SELLER_ID);

  const { chunks } = await phone.streamOperation('streamSales', {
    sellerId: SELLER_ID,
    marketplaceIds: [US],
    period: { start: '2027-01-06', end: '2027-01-07' },
  });

  expect(chunks).toMatchObject([
    {
      start: '2027-01-06',
      currency: 'USD',
      rows: [
        [1, 3, 5997],
        [0, 0, 0],
      ],
    },
  ]);
});
