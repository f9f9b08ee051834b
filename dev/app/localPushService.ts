export function createLocalPushService() {
  return null;
}
