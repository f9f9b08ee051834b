export const analytics = {
  tabsLabel: 'Analytics view',
  tabs: {
    sales: 'Sales chart',
    monthly: 'Monthly',
    growth: 'Growth',
    compare: 'Compare',
    returns: 'Returns',
    net: 'Net Sales',
    organic: 'Organic vs Ad',
    efficiency: 'Ad Efficiency',
  },
};
