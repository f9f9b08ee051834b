import { useTranslation } from 'react-i18next';
import type { ChannelAdTotal } from '../../../core/adSummary';
import { describeAdCoverage } from '../ads/describeAdCoverage';
import CardNote from './CardNote';

/** Says where `totals` cover fewer days than the period, and whether they can still change. */
export default function AdCoverageNotes({ totals }: { totals: ChannelAdTotal[] }) {
  const { t } = useTranslation();
  return (
    <>
      {describeAdCoverage(totals).map((text) => (
        <CardNote key={text} isWarning text={text} />
      ))}
      {totals.some(({ isPartial }) => isPartial) && <CardNote text={t('analytics.ads.notFinal')} />}
    </>
  );
}
