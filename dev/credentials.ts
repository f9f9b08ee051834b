/** Soldbell's registration with the simulator. These values open nothing real. */
export const APPLICATION_ID = 'app1';
export const SELLER_CLIENT = { id: 'dev-seller-client', secret: 'dev-seller-secret' };
export const ADS_CLIENT = { id: 'dev-ads-client', secret: 'dev-ads-secret' };

export function getTestLogin(sellerId: string): string {
  return `${sellerId.toLowerCase()}@example.test`;
}
