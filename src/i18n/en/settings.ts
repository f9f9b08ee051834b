export const settings = { title: 'Settings', accounts: 'Seller accounts' };
