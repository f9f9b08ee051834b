import type { WidgetPublisher } from './widgetPublisher';

export function createPhoneWidgetPublisher(): WidgetPublisher {
  return {};
}
