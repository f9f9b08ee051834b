export function createLocalBillingService() {
  return null;
}
