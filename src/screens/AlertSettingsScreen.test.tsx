import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import AlertSettingsScreen from './AlertSettingsScreen';

const Stack = createNativeStackNavigator();

test('with the production entry’s services, Alerts says that it is unavailable', async () => {
  jest.requireActual('../../index');

  await render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );

  expect(screen.getByText('Alerts are unavailable in this build')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});
