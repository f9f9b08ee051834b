import { useTranslation } from 'react-i18next';
import type { ChannelSales } from '../../../core/salesSummary';
import InlineBanner from '../../components/InlineBanner';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSlowChannelKeys } from '../../hooks/useSlowChannelKeys';
import { formatMoment } from '../../i18n/dates';
import { joinChannelNames } from '../../i18n/names';
import { useSalesProgressStore } from '../../stores/salesProgressStore';

/** Says how old the sales figures are, and why, whenever a sync is failing or slow. */
export default function StaleBanner({ channelSales }: { channelSales: ChannelSales[] }) {
  const { t } = useTranslation();
  const nowMs = useCurrentMinuteMs();
  const isOnline = useIsOnline();
  const errorCodes = useSalesProgressStore((state) => state.errorCodes);
  const slowKeys = useSlowChannelKeys();

  function getCause({ channel }: ChannelSales) {
    if (!isOnline) return 'network';
    return errorCodes[channel.key] ?? (slowKeys.includes(channel.key) ? 'slow' : null);
  }

  const staleChannels = channelSales.filter(getCause);
  if (staleChannels.length === 0) return null;

  const fetchTimesMs = staleChannels.flatMap(({ fetchedAtMs }) => fetchedAtMs ?? []);
  const age =
    fetchTimesMs.length > 0
      ? t('dashboard.lastUpdated', { time: formatMoment(Math.min(...fetchTimesMs), nowMs) })
      : t('dashboard.neverUpdated');

  const reasons = [...new Set(staleChannels.map(getCause))].flatMap((cause) => {
    // The Reconnect banner explains a revocation.
    if (cause === null || cause === 'auth_revoked') return [];
    if (cause === 'network') return t('dashboard.offline');
    if (cause === 'storage_full') return t('errors.storage_full');
    const names = joinChannelNames(staleChannels.filter((sales) => getCause(sales) === cause));
    return cause === 'slow'
      ? t('dashboard.waitingFor', { names })
      : t('dashboard.channelError', { names, reason: t(`errors.${cause}`) });
  });

  return (
    <InlineBanner tone="warning" message={[age, ...reasons].join(' ')} testID="banner-stale" />
  );
}
