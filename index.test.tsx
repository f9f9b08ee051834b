import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { queryClient } from './src/services/queryClient';

afterEach(() => queryClient.clear());

test('the production entry reaches Welcome', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('./index');
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  const RootComponent = getRootComponent();

  await render(<RootComponent />);

  expect(
    await screen.findByText('Connect seller account', {}, { timeout: 60_000 }),
  ).toBeOnTheScreen();
});
