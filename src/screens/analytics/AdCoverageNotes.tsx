import { useTranslation } from 'react-i18next';
import { isFullyCovered, type ChannelAdTotal } from '../../../core/analytics/adAnalytics';
import { formatDayRange } from '../../i18n/dates';
import { joinChannelNames } from '../../i18n/names';
import CardNote from './CardNote';

/** Says where `totals` cover fewer days than the period, and whether they can still change. */
export default function AdCoverageNotes({ totals }: { totals: ChannelAdTotal[] }) {
  const { t } = useTranslation();
  const shortenedTotals = totals.flatMap((total) =>
    total.coveredRange && !isFullyCovered(total)
      ? { ...total, dates: formatDayRange(total.coveredRange) }
      : [],
  );
  return (
    <>
      {[...new Set(shortenedTotals.map(({ dates }) => dates))].map((dates) => {
        const names = joinChannelNames(shortenedTotals.filter((total) => total.dates === dates));
        return (
          <CardNote key={dates} isWarning text={t('analytics.ads.coveredDays', { names, dates })} />
        );
      })}
      {totals.some(({ isPartial }) => isPartial) && <CardNote text={t('analytics.ads.notFinal')} />}
    </>
  );
}
