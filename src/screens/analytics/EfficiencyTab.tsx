import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateEfficiency, sumChannelAds } from '../../../core/analytics/adAnalytics';
import ChannelHeader from '../../components/ChannelHeader';
import FigureColumn from '../../components/FigureColumn';
import FigureRow from '../../components/FigureRow';
import SurfaceCard from '../../components/SurfaceCard';
import ToneTag from '../../components/ToneTag';
import type { AnalyticsChannel, AnalyticsSummary } from '../../hooks/useAnalyticsSummary';
import { formatMinorAmount, formatCount, formatDecimal, formatRatio } from '../../i18n/figures';
import type { TextVariant } from '../../theme';
import AdsStatusNotices from '../ads/AdsStatusNotices';
import AdCoverageNotes from './AdCoverageNotes';
import AnalyticsList from './AnalyticsList';
import { useCardStyles } from './cardStyles';
import PeriodNote from './PeriodNote';

function EfficiencyCard({ item }: { item: AnalyticsChannel }) {
  const { t } = useTranslation();
  const styles = useCardStyles();
  const { countryCode, currency } = item.channel.marketplace;
  const total = sumChannelAds(item, item.range);
  const efficiency = calculateEfficiency(total);
  const isReported = total.reportedSpendMinor !== null;
  const unreportedReason = item.ads.connection === 'notConnected' ? 'notConnected' : 'notReported';
  const values = {
    acos: formatRatio(efficiency.acos),
    roas: formatDecimal(efficiency.roas, 2),
    conversion: formatRatio(efficiency.conversion),
    ctr: formatRatio(efficiency.ctr, 2),
    cpc: formatMinorAmount(efficiency.cpcMinor, currency),
    clicks: formatCount(total.clickCount),
    spend: formatMinorAmount(total.reportedSpendMinor, currency),
    adSales: formatMinorAmount(total.adSalesMinor, currency),
  };

  const renderRow = (names: (keyof typeof values)[], variant: TextVariant) => (
    <FigureRow>
      {names.map((name) => (
        <FigureColumn
          key={name}
          label={t(`analytics.efficiency.${name}`)}
          value={values[name]}
          variant={variant}
          testID={`efficiency-${name}`}
        />
      ))}
    </FigureRow>
  );

  return (
    <SurfaceCard testID={`efficiency-card-${countryCode}`}>
      <ChannelHeader channel={item.channel}>
        {!isReported && <ToneTag label={t(`analytics.ads.${unreportedReason}`)} />}
      </ChannelHeader>
      {renderRow(['acos', 'roas', 'conversion'], 'title')}
      {renderRow(['ctr', 'cpc', 'clicks'], 'title')}
      {isReported && (
        <View style={styles.section}>
          {renderRow(['spend', 'adSales'], 'strong')}
          <AdCoverageNotes totals={[total]} />
        </View>
      )}
    </SurfaceCard>
  );
}

export default function EfficiencyTab({ source }: { source: AnalyticsSummary }) {
  const { t } = useTranslation();
  const channels = source.groups.flatMap(({ items }) => items);
  return (
    <AnalyticsList
      source={source}
      items={channels}
      header={
        <>
          <AdsStatusNotices />
          <PeriodNote channels={channels} text={t('analytics.efficiency.intro')} />
        </>
      }
      renderCard={(item) => <EfficiencyCard item={item} />}
    />
  );
}
