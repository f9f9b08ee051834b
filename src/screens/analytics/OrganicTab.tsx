import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isSplitKnown, splitRevenue, sumChannelAds } from '../../../core/analytics/adAnalytics';
import { getOverallRange } from '../../../core/analytics/currencyGroups';
import LegendItem from '../../components/charts/LegendItem';
import ShareBar from '../../components/charts/ShareBar';
import FittedFigure from '../../components/FittedFigure';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import type { AnalyticsGroup, AnalyticsSummary } from '../../hooks/useAnalyticsSummary';
import { formatDayRange } from '../../i18n/dates';
import { formatMinorAmount, formatRatio } from '../../i18n/figures';
import { joinChannelNames } from '../../i18n/names';
import AdsStatusNotices from '../ads/AdsStatusNotices';
import AdCoverageNotes from './AdCoverageNotes';
import AnalyticsList from './AnalyticsList';
import CardNote from './CardNote';
import { useCardStyles } from './cardStyles';
import TotalHeader from './TotalHeader';

const REVENUE_SOURCES = [
  { name: 'organic', color: 'primary' },
  { name: 'adDriven', color: 'accent' },
] as const;

function OrganicCard({ group: { currency, items: channels } }: { group: AnalyticsGroup }) {
  const { t } = useTranslation();
  const styles = useCardStyles();
  const totals = channels.map((sales) => sumChannelAds(sales, sales.range));
  const split = splitRevenue(totals);
  const missingNames = joinChannelNames(totals.filter((total) => !isSplitKnown(total)));
  const coveredRange = getOverallRange(
    totals.map((total) => ({ range: total.coveredRange ?? total.range })),
  );

  return (
    <SurfaceCard testID={`organic-card-${currency}`}>
      <TotalHeader
        title={t('dashboard.salesIn', { currency })}
        value={formatMinorAmount(split.salesMinor, currency)}
        dates={formatDayRange(coveredRange)}
        channels={channels}
      />
      <ShareBar share={split.organic.share} remainderColor="accent" height={16} />
      <View style={styles.columns}>
        {REVENUE_SOURCES.map(({ name, color }) => (
          <View key={name} accessible style={styles.column}>
            <LegendItem color={color} label={t(`analytics.organic.${name}`)} />
            <FittedFigure
              value={formatMinorAmount(split[name].amountMinor, currency)}
              variant="title"
              testID="split-amount"
            />
            <ThemedText variant="label" color="textMuted" testID="split-share">
              {formatRatio(split[name].share)}
            </ThemedText>
          </View>
        ))}
      </View>
      {missingNames ? (
        <CardNote isWarning text={t('dashboard.missing', { names: missingNames })} />
      ) : null}
      <AdCoverageNotes totals={totals.filter(isSplitKnown)} />
      {split.isFloored && <CardNote text={t('analytics.organic.floored')} />}
    </SurfaceCard>
  );
}

export default function OrganicTab({ source }: { source: AnalyticsSummary }) {
  return (
    <AnalyticsList
      source={source}
      items={source.groups}
      header={<AdsStatusNotices />}
      renderCard={(group) => <OrganicCard group={group} />}
    />
  );
}
