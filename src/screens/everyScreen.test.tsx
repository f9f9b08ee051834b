import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import type { PushMessage } from '../../core/contracts/alerts';
import { TOUR_STOPS } from '../../test/browser/screenTour';
import sample from '../../test/storedData/1.0.0.json';
import { navigationRef } from '../navigation';
import { queryClient } from '../services/queryClient';
import { openConnectAds } from '../services/session/sessionNavigation';
import { getAccounts } from '../stores/accountsStore';
import { useAnalyticsViewStore } from '../stores/analyticsViewStore';
import { showNotice } from '../stores/pushStore';
import { selectShellTab } from '../stores/shellTabStore';

// A backend that never answers, so that the screens show stored figures alone.
jest.mock('../services/session/firebaseSession', () => ({
  ensureFirebaseSession: () => new Promise(() => {}),
}));

jest.useFakeTimers({ now: Date.parse(sample.now) });

const STOPS = [
  { name: 'dashboard', path: [], readyTestId: 'ad-card-GB' },
  { name: 'custom-range', path: ['period-custom'], readyTestId: 'apply-range' },
  {
    name: 'bid-form',
    path: ['tab-menu', 'menu-campaigns', 'campaign-row', 'bid-by-percent'],
    readyTestId: 'bid-input',
  },
  ...TOUR_STOPS.filter(({ name }) => name !== 'alerts' && name !== 'leaderboard'),
  // The production entry has no push service, and the sample's seller has joined the leaderboard.
  { name: 'alerts', path: ['tab-menu', 'menu-alerts'], readyTestId: 'back' },
  { name: 'leaderboard', path: ['tab-menu', 'menu-leaderboard'], readyTestId: 'leader-row' },
];

const consoleError = jest.spyOn(console, 'error');
let RootComponent;

async function pressControls(testIds: string[]): Promise<void> {
  for (const testId of testIds) await fireEvent.press((await screen.findAllByTestId(testId))[0]);
}

beforeAll(async () => {
  await AsyncStorage.multiSet(Object.entries(sample.rowStorage));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  RootComponent = getRootComponent();
});

beforeEach(async () => {
  selectShellTab('dashboard');
  useAnalyticsViewStore.setState({ activeTab: 'sales' });
  await render(<RootComponent />);
});

afterAll(() => queryClient.clear());

test.each(STOPS)('$name opens without a console error', async ({ path, readyTestId }) => {
  await pressControls(path);
  await screen.findAllByTestId(readyTestId);
  // A chart draws only once it has a width.
  for (const plot of screen.queryAllByTestId('chart-plot'))
    await fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });

  expect(consoleError).not.toHaveBeenCalled();
});

test('a sheet closes when another screen opens over its own', async () => {
  await pressControls(['period-custom']);
  await screen.findByTestId('apply-range');

  await act(() => navigationRef.navigate('ProductAdSpend', {}));

  expect(screen.queryByTestId('apply-range', { includeHiddenElements: true })).toBeNull();
});

test('Connect Ads opens without a console error', async () => {
  await screen.findByTestId('ad-card-GB');

  await act(() => openConnectAds({ sellerId: getAccounts()[0].sellerId }));

  expect(screen.getByTestId('connected-account')).toBeOnTheScreen();
  expect(consoleError).not.toHaveBeenCalled();
});

test('a push shows its notice on a screen that covers the shell', async () => {
  await pressControls(['tab-menu', 'menu-settings']);

  await act(() => showNotice({ id: 'push1', kind: 'sale', title: 'New sale' } as PushMessage));

  expect(screen.getByTestId('push-notice')).toHaveTextContent(/New sale/);
});
