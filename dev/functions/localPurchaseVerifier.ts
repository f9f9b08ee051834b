export function createLocalPurchaseVerifier(_simulatorUrl: string) {
  return null;
}
