import { focusManager, onlineManager } from '@tanstack/react-query';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { MINUTE_MS } from '../../../core/time';
import { getDeviceServices, type Unsubscribe } from '../deviceServices';
import { sendPendingDisconnects } from './disconnectAccount';
import { recoverAccounts } from './recoverAccounts';
import { refreshDueAccounts } from './refreshAccounts';
import { handleSignInLink, reportInterruptedSignIn } from './signInFlow';

/** Each task calls the backend only when it has work, and a failed one is repeated next time. */
export async function runSessionMaintenance(): Promise<void> {
  await Promise.allSettled([sendPendingDisconnects(), recoverAccounts()]);
  if (onlineManager.isOnline()) await refreshDueAccounts();
}

/** Call this once the stores are restored and the navigator is ready. */
export function maintainSession(): Unsubscribe {
  // These reject only if secure storage is unreadable, which the next sign-in reports.
  const handleLink = (url: string) => handleSignInLink(url).catch(() => {});
  const linkSubscription = addEventListener('url', ({ url }) => handleLink(url));
  // Unlike getInitialURL, this has the link that restarts an Android activity whose process died.
  void handleLink(getLinkingURL() ?? '');
  reportInterruptedSignIn().catch(() => {});

  const runMaintenance = () => void runSessionMaintenance();
  runMaintenance();
  const timer = setInterval(runMaintenance, MINUTE_MS);
  const unsubscribers = [
    focusManager.subscribe((isFocused) => isFocused && runMaintenance()),
    onlineManager.subscribe((isOnline) => isOnline && runMaintenance()),
    getDeviceServices().clock.onAdjust(runMaintenance),
  ];
  return () => {
    linkSubscription.remove();
    clearInterval(timer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
