import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { getDeviceServices } from './deviceServices';

/** React Query listens to browser events by default, which a phone does not have. */
export function connectQueryClientToDevice(): void {
  onlineManager.setEventListener(getDeviceServices().onConnectivityChange);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
