import { registerRootComponent } from 'expo';
import { config as configureZod } from 'zod';
import App from '../App';
import { initializeTranslations } from './i18n';
import { connectQueryClientToDevice } from './services/deviceEvents';
import { installDeviceServices, type DeviceServices } from './services/deviceServices';
import { registerBackgroundSync } from './services/sync/backgroundSync';
import { startWidgets } from './widgets/startWidgets';

export function startApp(services: DeviceServices): void {
  // Compiling each schema costs more than it saves, since most run once per launch.
  configureZod({ jitless: true });
  installDeviceServices(services);
  initializeTranslations();
  connectQueryClientToDevice();
  registerRootComponent(App);
  registerBackgroundSync();
  startWidgets();
}
