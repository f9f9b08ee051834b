import { useMemo } from 'react';
import { listAdvertisedChannelKeys } from '../../core/adSummary';
import { summarizeSales } from '../../core/salesSummary';
import ScrollPage from '../components/ScrollPage';
import { useChannelAds } from '../hooks/useChannelAds';
import { useChannelSeries } from '../hooks/useChannelSeries';
import { useIsFirstFramePainted } from '../hooks/useIsFirstFramePainted';
import { usePeriod } from '../hooks/usePeriod';
import { useRefresh } from '../hooks/useRefresh';
import { getHistoryScope } from '../services/figures/dayRowTable';
import { salesTable } from '../services/figures/salesTable';
import AdTotalsCard from './dashboard/AdTotalsCard';
import HeadlineCard from './dashboard/HeadlineCard';
import MarketplaceList from './dashboard/MarketplaceList';
import ReconnectBanners from './dashboard/ReconnectBanners';
import SaleAlertOffer from './dashboard/SaleAlertOffer';
import SalesImportProgress from './dashboard/SalesImportProgress';
import StaleBanner from './dashboard/StaleBanner';
import TodayLine from './dashboard/TodayLine';
import UnsavedSettingsBanner from './dashboard/UnsavedSettingsBanner';
import PeriodPicker from './period/PeriodPicker';

// Constant elements, which React does not render again each time a marketplace answers.
const PERIOD_AND_RECONNECT_CONTROLS = (
  <>
    <PeriodPicker />
    <ReconnectBanners />
  </>
);
const SALE_ALERT_OFFER = <SaleAlertOffer />;

export default function DashboardScreen() {
  const isFirstFramePainted = useIsFirstFramePainted();
  const period = usePeriod();
  const pullToRefresh = useRefresh();
  const { channelSeries } = useChannelSeries(salesTable, getHistoryScope(period));
  const { channelAds } = useChannelAds(getHistoryScope(period), { isEnabled: isFirstFramePainted });
  const summary = useMemo(
    () => summarizeSales(channelSeries, period, listAdvertisedChannelKeys(channelAds, period)),
    [channelSeries, channelAds, period],
  );

  return (
    <ScrollPage pullToRefresh={pullToRefresh}>
      {period.name !== 'today' && <TodayLine channelSales={channelSeries} />}
      {PERIOD_AND_RECONNECT_CONTROLS}
      <StaleBanner channelSales={channelSeries} />
      <UnsavedSettingsBanner />
      <SalesImportProgress channelSales={channelSeries} />
      <HeadlineCard period={period} summary={summary} />
      {isFirstFramePainted && (
        <>
          <AdTotalsCard summary={summary} channelAds={channelAds} />
          {SALE_ALERT_OFFER}
          <MarketplaceList summary={summary} channelAds={channelAds} />
        </>
      )}
    </ScrollPage>
  );
}
