import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizeSales } from '../../core/salesSummary';
import ScrollPage from '../components/ScrollPage';
import SectionHeading from '../components/SectionHeading';
import SurfaceCard from '../components/SurfaceCard';
import ThemedText from '../components/ThemedText';
import { useChannelSeries } from '../hooks/useChannelSeries';
import { usePeriod } from '../hooks/usePeriod';
import { useRefresh } from '../hooks/useRefresh';
import { joinChannelNames } from '../i18n/names';
import { getHistoryScope } from '../services/figures/dayRowTable';
import { salesTable } from '../services/figures/salesTable';
import HeadlineCard from './dashboard/HeadlineCard';
import MarketplaceCard from './dashboard/MarketplaceCard';
import SalesImportProgress from './dashboard/SalesImportProgress';
import StaleBanner from './dashboard/StaleBanner';
import TodayLine from './dashboard/TodayLine';
import PeriodPicker from './period/PeriodPicker';

export default function DashboardScreen() {
  const { t } = useTranslation();
  const period = usePeriod();
  const pullToRefresh = useRefresh();
  const { channelSeries } = useChannelSeries(salesTable, getHistoryScope(period));
  const summary = useMemo(() => summarizeSales(channelSeries, period), [channelSeries, period]);

  return (
    <ScrollPage pullToRefresh={pullToRefresh}>
      {period.name !== 'today' && <TodayLine channelSales={channelSeries} />}
      <PeriodPicker />
      <StaleBanner channelSales={channelSeries} />
      <SalesImportProgress channelSales={channelSeries} />
      <HeadlineCard period={period} summary={summary} />
      <SectionHeading title={t('dashboard.marketplaces')} />
      {summary.activeChannels.map((channelSummary) => (
        <MarketplaceCard key={channelSummary.channel.key} summary={channelSummary} />
      ))}
      {summary.inactiveChannels.length > 0 && (
        <SurfaceCard testID="inactive-marketplaces">
          <ThemedText variant="caption" color="textMuted">
            {t('dashboard.inactive', { names: joinChannelNames(summary.inactiveChannels) })}
          </ThemedText>
        </SurfaceCard>
      )}
    </ScrollPage>
  );
}
