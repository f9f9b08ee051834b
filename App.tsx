import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider, useQueryErrorResetBoundary } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { useLaunchRoute } from './src/hooks/useLaunchRoute';
import { useSessionRecovery } from './src/hooks/useSessionRecovery';
import { useTodayLink } from './src/hooks/useTodayLink';
import { navigationRef, type RootStackParams } from './src/navigation';
import AddAccountScreen from './src/screens/AddAccountScreen';
import AlertSettingsScreen from './src/screens/AlertSettingsScreen';
import AppSettingsScreen from './src/screens/AppSettingsScreen';
import CampaignsScreen from './src/screens/CampaignsScreen';
import ConnectAdsScreen from './src/screens/ConnectAdsScreen';
import CrashScreen from './src/screens/CrashScreen';
import HealthHistoryScreen from './src/screens/HealthHistoryScreen';
import LeaderboardScreen from './src/screens/LeaderboardScreen';
import PaywallScreen from './src/screens/PaywallScreen';
import ProductAdSpendScreen from './src/screens/ProductAdSpendScreen';
import ShellScreen from './src/screens/ShellScreen';
import WelcomeScreen from './src/screens/WelcomeScreen';
import { queryClient } from './src/services/queryClient';
import { useNavigationTheme } from './src/theme/useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParams>();

function RootStack() {
  const launchRoute = useLaunchRoute();
  const theme = useNavigationTheme();
  useSessionRecovery();
  useTodayLink();
  if (!launchRoute) return null;

  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator initialRouteName={launchRoute} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
        <Stack.Screen name="ConnectAds" getComponent={() => ConnectAdsScreen} />
        <Stack.Screen name="Shell" getComponent={() => ShellScreen} />
        <Stack.Screen name="AddAccount" getComponent={() => AddAccountScreen} />
        <Stack.Screen name="AppSettings" getComponent={() => AppSettingsScreen} />
        <Stack.Screen name="ProductAdSpend" getComponent={() => ProductAdSpendScreen} />
        <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
        <Stack.Screen name="Campaigns" getComponent={() => CampaignsScreen} />
        <Stack.Screen name="AlertSettings" getComponent={() => AlertSettingsScreen} />
        <Stack.Screen name="HealthHistory" getComponent={() => HealthHistoryScreen} />
        <Stack.Screen name="Leaderboard" getComponent={() => LeaderboardScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default function App() {
  const { reset: resetFailedQueries } = useQueryErrorResetBoundary();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="auto" />
        <ErrorBoundary FallbackComponent={CrashScreen} onReset={resetFailedQueries}>
          <RootStack />
        </ErrorBoundary>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
