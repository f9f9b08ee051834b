export const US_SELLER_ID = 'A1HARBOR';
export const JP_SELLER_ID = 'A2SAKURA';

const order = { at: '2027-01-07T19:00:00Z', asin: 'B000000001', quantity: 1 };

export const usAccount = {
  sellerId: US_SELLER_ID,
  storeName: 'Harbor Goods',
  marketplaces: ['US'],
};

/** Each seller has one order today, and only the US seller advertises. */
export const twoSellers = {
  now: '2027-01-07T20:00:00Z',
  accounts: [
    usAccount,
    { sellerId: JP_SELLER_ID, storeName: 'Sakura Tools', marketplaces: ['JP'] },
  ],
  orders: [
    { ...order, id: '1', marketplace: 'US', unitPrice: '19.99' },
    { ...order, id: '2', marketplace: 'JP', unitPrice: '2500' },
  ],
  campaigns: [{ id: '11', marketplace: 'US', name: 'Brand', dailyBudget: '10.00' }],
};
