import { useEffect } from 'react';
import { Linking } from 'react-native';
import { TODAY_URL } from '../../core/appLinks';
import { openToday } from '../openToday';

async function handleUrl(url: string | null): Promise<void> {
  if (url === TODAY_URL) await openToday();
}

/**
 * Opens Today after a tap on a widget. The initial URL is read on mount and not in `startApp`,
 * because Android can run the bundle for a background task long before it creates the activity.
 */
export function useTodayLink(): void {
  useEffect(() => {
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);
}
