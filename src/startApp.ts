import { registerRootComponent } from 'expo';
import App from '../App';
import { initializeTranslations } from './i18n';
import { installDeviceServices, type DeviceServices } from './services/deviceServices';
import { connectQueryClientToDevice } from './services/deviceEvents';

export function startApp(services: DeviceServices): void {
  installDeviceServices(services);
  initializeTranslations();
  connectQueryClientToDevice();
  registerRootComponent(App);
}
