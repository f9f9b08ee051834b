import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { initializeTranslations } from '../i18n';
import type { RootStackParams } from '../navigation';
import { installDeviceServices, type DeviceServices } from '../services/deviceServices';
import PaywallScreen from './PaywallScreen';

const Stack = createNativeStackNavigator<RootStackParams>();

test('a build without a billing service says so and offers no purchase', async () => {
  installDeviceServices({ billing: null } as DeviceServices);
  initializeTranslations();

  await render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Paywall" component={PaywallScreen} initialParams={{}} />
      </Stack.Navigator>
    </NavigationContainer>,
  );

  expect(screen.getByText('Subscriptions are unavailable in this build.')).toBeOnTheScreen();
  expect(screen.queryByTestId('purchase')).toBeNull();
});
