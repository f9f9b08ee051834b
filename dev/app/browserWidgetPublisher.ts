export function createBrowserWidgetPublisher() {
  return {};
}
