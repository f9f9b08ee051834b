/* eslint-disable @typescript-eslint/no-require-imports -- each file needs one platform's native modules */
import { Platform } from 'react-native';
import type * as AndroidModule from './androidWidgetPublisher';
import type * as IosModule from './iosWidgetPublisher';
import type { WidgetPublisher } from './widgetPublisher';

export function createPhoneWidgetPublisher(): WidgetPublisher {
  return Platform.OS === 'ios'
    ? (require('./iosWidgetPublisher') as typeof IosModule).createIosWidgetPublisher()
    : (require('./androidWidgetPublisher') as typeof AndroidModule).createAndroidWidgetPublisher();
}
