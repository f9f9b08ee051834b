import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { useLaunchRoute } from './src/hooks/useLaunchRoute';
import { navigationRef, type RootStackParams } from './src/navigation';
import ConnectAdsScreen from './src/screens/ConnectAdsScreen';
import ShellScreen from './src/screens/ShellScreen';
import WelcomeScreen from './src/screens/WelcomeScreen';
import { queryClient } from './src/services/queryClient';
import { useNavigationTheme } from './src/theme/useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParams>();

function RootStack() {
  const launchRoute = useLaunchRoute();
  const theme = useNavigationTheme();
  if (!launchRoute) return null;

  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator initialRouteName={launchRoute} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
        <Stack.Screen name="ConnectAds" getComponent={() => ConnectAdsScreen} />
        <Stack.Screen name="Shell" getComponent={() => ShellScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="auto" />
        <RootStack />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
