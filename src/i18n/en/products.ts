export const products = {
  title: 'Product ad spend',
  marketplace: 'Marketplace',
  allMarketplaces: 'All marketplaces',
  spend: 'Spend',
  adSales: 'Ad sales',
  acos: 'ACOS',
  currencyHeading: 'Spend in {{currency}}',
  unassigned: 'Not tied to a product',
  unassignedDetail: '{{name}} · Brand ads, for example',
  unlockTitle: 'Unlock the full list',
  unlockDetail_zero: 'The free plan shows up to three products',
  unlockDetail_one: '{{formattedCount}} more product in this period',
  unlockDetail_other: '{{formattedCount}} more products in this period',
  widened: 'Older product figures are kept by month, so this list covers whole months.',
  notReportedFor: 'Not reported yet: {{names}}.',
  incompleteFor: 'Some days are not reported for {{names}}.',
  states: {
    notConnected: {
      title: 'No ad figures yet',
      message: 'Connect your advertising account to see which products spend the money.',
    },
    notReported: {
      title: 'Not reported yet',
      message:
        'Amazon takes from a few minutes to a few hours to report products. Check back later.',
    },
    offline: {
      title: 'Not saved on this phone yet',
      message: 'This period loads when you are back online.',
    },
    outsideHistory: {
      title: 'No product figures for this period',
      message: 'Soldbell imports the last two years of ads. Choose another period.',
    },
    noSpend: {
      title: 'No ad spend in this period',
      message: 'Choose a longer period or another marketplace.',
    },
  },
  privacy: {
    section: 'Privacy',
    title: 'Privacy mode',
    detail: 'Hides product titles, images, ASINs and campaign names, for screenshots.',
    masks: { product: 'Product #{{number}}', campaign: 'Campaign #{{number}}' },
  },
};
