import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { mergeRanges } from '../../../core/days';
import { sumBy } from '../../../core/lists';
import { calculateReturnRate } from '../../../core/metrics';
import type { ProductReturns } from '../../../core/returns/returnRates';
import LabeledFigure from '../../components/LabeledFigure';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import type { AccountReturnsView } from '../../hooks/useStoredReturns';
import { formatDayRange, formatMoment } from '../../i18n/dates';
import { formatCount, formatRatio } from '../../i18n/figures';
import { getChannelName, joinNames } from '../../i18n/names';
import { gaps } from '../../theme';

type ReturnsTotalCardProps = { accounts: AccountReturnsView[]; products: ProductReturns[] };

function describeCoverage(
  { scope, coveredRange, firstMissingDay }: AccountReturnsView,
  isOnlyAccount: boolean,
): string[] {
  if (coveredRange && firstMissingDay === null) return [];
  if (isOnlyAccount) return [t('returns.partial')];
  const names = joinNames(scope.channels.map(getChannelName));
  return coveredRange
    ? [t('returns.partialAccount', { names, dates: formatDayRange(coveredRange) })]
    : [t('returns.missing', { names })];
}

/** At least one of `accounts` must have a covered range. */
export default function ReturnsTotalCard({ accounts, products }: ReturnsTotalCardProps) {
  const nowMs = useCurrentMinuteMs();
  const unitsReturned = sumBy(products, (product) => product.unitsReturned);
  const unitsSold = sumBy(products, (product) => product.unitsSold);
  const range = accounts.flatMap(({ coveredRange }) => coveredRange ?? []).reduce(mergeRanges);
  const requestTimesMs = accounts.flatMap(({ requestedAtMs }) => requestedAtMs ?? []);
  const warnings = accounts.flatMap((account) => describeCoverage(account, accounts.length === 1));
  const notes = [
    accounts.some(({ scope }) => scope.isWidened) && t('returns.widened'),
    requestTimesMs.length > 0 &&
      t('returns.asOf', { time: formatMoment(Math.min(...requestTimesMs), nowMs) }),
    t('returns.explanation'),
  ];

  return (
    <SurfaceCard testID="returns-total">
      <ThemedText variant="strong">{formatDayRange(range)}</ThemedText>
      <View style={styles.figures}>
        <LabeledFigure
          label={t('returns.rate')}
          value={formatRatio(calculateReturnRate(unitsReturned, unitsSold))}
          variant="amount"
          testID="returns-total-rate"
          style={styles.column}
        />
        <View style={styles.column}>
          <LabeledFigure
            layout="inline"
            label={t('returns.unitsReturned')}
            value={formatCount(unitsReturned)}
            color="text"
            testID="returns-total-returned"
          />
          <LabeledFigure
            layout="inline"
            label={t('returns.unitsSold')}
            value={formatCount(unitsSold)}
            color="text"
            testID="returns-total-sold"
          />
        </View>
      </View>
      {warnings.map((message) => (
        <ThemedText key={message} variant="label" color="warning">
          {message}
        </ThemedText>
      ))}
      <ThemedText variant="caption" color="textMuted">
        {notes.filter(Boolean).join(' ')}
      </ThemedText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'center', gap: gaps.large },
  column: { flex: 1, gap: gaps.tight },
});
