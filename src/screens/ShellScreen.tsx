import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PillTabs from '../components/PillTabs';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useIsFirstFramePainted } from '../hooks/useIsFirstFramePainted';
import { SHELL_TABS, selectShellTab, useShellTabStore } from '../stores/shellTabStore';
import { defineStyles } from '../theme';
import AccountHealthScreen from './AccountHealthScreen';
import AnalyticsScreen from './AnalyticsScreen';
import DashboardScreen from './DashboardScreen';
import FeatureMenuScreen from './FeatureMenuScreen';
import PushNotice from './shell/PushNotice';
import ShellSyncs from './shell/ShellSyncs';
import StatusStrip from './shell/StatusStrip';

const showDashboard = () => selectShellTab('dashboard');

export default function ShellScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const activeTab = useShellTabStore((state) => state.activeTab);
  const isFirstFramePainted = useIsFirstFramePainted();
  useAndroidBack(activeTab === 'dashboard' ? null : showDashboard);

  const tabs = SHELL_TABS.map((value) => ({
    value,
    label: t(`shell.tabs.${value}`),
    testID: `tab-${value}`,
  }));

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <StatusStrip />
        <PillTabs tabs={tabs} activeValue={activeTab} onSelect={selectShellTab} />
      </View>
      {isFirstFramePainted && <ShellSyncs />}
      <PushNotice />
      {activeTab === 'dashboard' && <DashboardScreen />}
      {activeTab === 'analytics' && <AnalyticsScreen />}
      {activeTab === 'health' && <AccountHealthScreen />}
      {activeTab === 'menu' && <FeatureMenuScreen />}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1 },
  header: { borderBottomWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
}));
