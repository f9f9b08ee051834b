import { useTranslation } from 'react-i18next';
import type { GlyphName } from '../components/Glyph';
import LinkCard from '../components/LinkCard';
import ScrollPage from '../components/ScrollPage';
import ToneTag from '../components/ToneTag';
import { useIsPro } from '../hooks/useIsPro';
import { useStackNavigation } from '../navigation';
import { useLeaderboardStore } from '../stores/leaderboardStore';
import { useServerFeaturesStore } from '../stores/serverFeaturesStore';

type MenuItemName = 'products' | 'campaigns' | 'alerts' | 'leaderboard' | 'settings';

export default function FeatureMenuScreen() {
  const { t } = useTranslation();
  const { navigate } = useStackNavigation();
  const isPro = useIsPro();
  const isLeaderboardEnabled = useServerFeaturesStore((state) => state.isLeaderboardEnabled);
  // A member can still leave after the leaderboard is switched off.
  const isLeaderboardMember = useLeaderboardStore((state) => state.isOptedIn);

  const getItemProps = (name: MenuItemName, icon: GlyphName) => ({
    icon,
    title: t(`shell.menu.${name}.title`),
    subtitle: t(`shell.menu.${name}.subtitle`),
    testID: `menu-${name}`,
  });

  return (
    <ScrollPage>
      <LinkCard
        {...getItemProps('products', 'package-variant-closed')}
        onPress={() => navigate('ProductAdSpend', {})}
      />
      <LinkCard
        {...getItemProps('campaigns', 'bullhorn-outline')}
        accessory={!isPro && <ToneTag tone="info" icon="lock-outline" label={t('common.pro')} />}
        onPress={() =>
          isPro ? navigate('Campaigns') : navigate('Paywall', { nextRoute: 'Campaigns' })
        }
      />
      <LinkCard
        {...getItemProps('alerts', 'bell-ring-outline')}
        onPress={() => navigate('AlertSettings')}
      />
      {(isLeaderboardEnabled || isLeaderboardMember) && (
        <LinkCard
          {...getItemProps('leaderboard', 'podium')}
          onPress={() => navigate('Leaderboard')}
        />
      )}
      <LinkCard
        {...getItemProps('settings', 'cog-outline')}
        onPress={() => navigate('AppSettings')}
      />
    </ScrollPage>
  );
}
