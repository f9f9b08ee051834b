import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { summarizeGrowth, type MeasureGrowth } from '../../../core/analytics/growth';
import { calculateShare } from '../../../core/analytics/shares';
import type { Figure } from '../../../core/metrics';
import type { Currency } from '../../../core/money';
import LegendItem from '../../components/charts/LegendItem';
import ShareBar from '../../components/charts/ShareBar';
import LabeledFigure from '../../components/LabeledFigure';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import type { AnalyticsGroup } from '../../hooks/useAnalyticsSummary';
import { formatSignedRatio } from '../../i18n/chartFigures';
import { formatDayRange } from '../../i18n/dates';
import { formatMinorAmount, formatCount } from '../../i18n/figures';
import { joinChannelNames } from '../../i18n/names';
import type { ColorName } from '../../theme';
import CardNote from './CardNote';
import { useCardStyles } from './cardStyles';
import SalesGapNotes from './SalesGapNotes';

const PERIODS = [
  { name: 'current', color: 'primary' },
  { name: 'prior', color: 'controlBorder' },
] as const;

function getGrowthColor(growth: Figure): ColorName {
  if (!growth) return 'textMuted';
  return growth > 0 ? 'success' : 'error';
}

function GrowthSection({ figures, currency }: { figures: MeasureGrowth; currency: Currency }) {
  const { t } = useTranslation();
  const styles = useCardStyles();
  const { measure, current, prior, growth } = figures;
  const largerFigure = Math.max(current ?? 0, prior ?? 0);
  const formatMeasure = (figure: Figure) =>
    measure === 'salesMinor' ? formatMinorAmount(figure, currency) : formatCount(figure);

  return (
    <View style={styles.section}>
      <View accessible style={styles.titleRow}>
        <ThemedText variant="heading">{t(`analytics.growth.measures.${measure}`)}</ThemedText>
        <ThemedText variant="title" color={getGrowthColor(growth)} testID="growth-change">
          {formatSignedRatio(growth)}
        </ThemedText>
      </View>
      <View style={styles.columns}>
        {PERIODS.map(({ name, color }) => (
          <View key={name} style={styles.column}>
            <LabeledFigure
              label={t(`analytics.growth.${name}`)}
              value={formatMeasure(figures[name])}
              variant="heading"
              testID={`growth-${name}`}
            />
            <ShareBar share={calculateShare(figures[name], largerFigure)} color={color} />
          </View>
        ))}
      </View>
    </View>
  );
}

export default function GrowthCard({ group: { currency, items } }: { group: AnalyticsGroup }) {
  const { t } = useTranslation();
  const summary = summarizeGrowth(items);
  return (
    <SurfaceCard testID={`growth-card-${currency}`}>
      <View>
        <ThemedText role="heading" variant="overline" color="textMuted">
          {t('analytics.growth.title', { currency })}
        </ThemedText>
        <CardNote text={joinChannelNames(items)} />
      </View>
      <View>
        {PERIODS.map(({ name, color }) => (
          <LegendItem
            key={name}
            color={color}
            label={t('common.labeledFigure', {
              label: t(`analytics.growth.${name}`),
              value: formatDayRange(summary[`${name}Range`]),
            })}
          />
        ))}
      </View>
      {summary.isUnfinished && <CardNote text={t('analytics.growth.unfinished')} />}
      {!summary.isPriorKnown && <CardNote isWarning text={t('analytics.growth.priorUnknown')} />}
      <SalesGapNotes channels={items} />
      {summary.measures.map((figures) => (
        <GrowthSection key={figures.measure} figures={figures} currency={currency} />
      ))}
    </SurfaceCard>
  );
}
