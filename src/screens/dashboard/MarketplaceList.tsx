import { useTranslation } from 'react-i18next';
import type { ChannelAds } from '../../../core/adSummary';
import type { SalesSummary } from '../../../core/salesSummary';
import SectionHeading from '../../components/SectionHeading';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import { joinChannelNames } from '../../i18n/names';
import MarketplaceRow from './MarketplaceRow';

type MarketplaceListProps = { summary: SalesSummary; channelAds: ChannelAds[] };

export default function MarketplaceList({
  summary: { activeChannels, inactiveChannels },
  channelAds,
}: MarketplaceListProps) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeading title={t('dashboard.marketplaces')} />
      {activeChannels.map((channelSummary) => (
        <MarketplaceRow
          key={channelSummary.channel.key}
          summary={channelSummary}
          channelAds={channelAds}
        />
      ))}
      {inactiveChannels.length > 0 && (
        <SurfaceCard testID="inactive-marketplaces">
          <ThemedText variant="caption" color="textMuted">
            {t('dashboard.inactive', { names: joinChannelNames(inactiveChannels) })}
          </ThemedText>
        </SurfaceCard>
      )}
    </>
  );
}
