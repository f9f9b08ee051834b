import { navigationRef, type RootStackParams } from '../../navigation';
import { selectShellTab } from '../../stores/shellTabStore';

// A sign-in can end through a link, with no screen waiting for it, so services choose the route.

export function openWelcome(): void {
  navigationRef.resetRoot({ routes: [{ name: 'Welcome' }] });
}

export function openConnectAds(params: RootStackParams['ConnectAds']): void {
  navigationRef.resetRoot({ routes: [{ name: 'ConnectAds', params }] });
}

/** Keeps a mounted shell, since a new one would run every sync again. */
export function openDashboard(): void {
  selectShellTab('dashboard');
  const shellRoute = navigationRef.getRootState()?.routes.find(({ name }) => name === 'Shell');
  navigationRef.resetRoot({ routes: [{ name: 'Shell', key: shellRoute?.key }] });
}

/** Returns to the screen that asked for ads. After a seller sign-in there is none. */
export function closeConnectAds(): void {
  if (navigationRef.getCurrentRoute()?.name !== 'ConnectAds') return;
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else openDashboard();
}
