import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';
import { TODAY_URL } from './core/appLinks';
import { navigationRef } from './src/navigation';
import { queryClient } from './src/services/queryClient';
import { usePeriodStore } from './src/stores/periodStore';
import { selectShellTab } from './src/stores/shellTabStore';
import { SYNC_TIME_MS, storeSeller } from './test/support/storedSeller';

// A backend that never answers, so that the screens show stored figures alone.
jest.mock('./src/services/session/firebaseSession', () => ({
  ensureFirebaseSession: () => new Promise(() => {}),
}));

jest.useFakeTimers({ now: SYNC_TIME_MS });

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('./index');
const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
const RootComponent = getRootComponent();

function expectTodayHeadline() {
  return waitFor(() => {
    expect(screen.getByTestId('headline-sales-GBP')).toHaveTextContent('£25.00');
    expect(navigationRef.getCurrentRoute().name).toBe('Shell');
  });
}

afterEach(() => queryClient.clear());

test('the production entry reaches Welcome', async () => {
  await render(<RootComponent />);

  expect(await screen.findByText('Connect seller account')).toBeOnTheScreen();
});

describe('a tap on a widget', () => {
  beforeEach(async () => {
    await storeSeller({ GB: [2, 2, 2500] });
    usePeriodStore.setState({ period: { name: 'yesterday' } });
    selectShellTab('menu');
  });

  test('opens Today at a cold start', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(TODAY_URL);

    await render(<RootComponent />);

    await expectTodayHeadline();
  });

  test('returns to Today from another screen', async () => {
    await render(<RootComponent />);
    await screen.findByTestId('menu-settings');
    await act(() => navigationRef.navigate('AddAccount'));

    const [, handleUrlEvent] = jest.mocked(Linking.addEventListener).mock.calls[0];
    await act(() => handleUrlEvent({ url: TODAY_URL }));

    await expectTodayHeadline();
  });
});
