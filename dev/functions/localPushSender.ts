export function createLocalPushSender(_simulatorUrl: string) {
  return null;
}
