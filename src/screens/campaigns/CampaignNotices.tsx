import { useTranslation } from 'react-i18next';
import InlineBanner from '../../components/InlineBanner';
import type { StaleChannel } from '../../hooks/useCampaigns';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { formatMoment } from '../../i18n/dates';
import { joinChannelNames } from '../../i18n/names';
import ConnectAdsBanners from '../ads/ConnectAdsBanners';
import ReconnectBanners from '../dashboard/ReconnectBanners';

type CampaignNoticesProps = { staleChannels: StaleChannel[]; onRetry: () => void };

/** Says which campaigns are missing or out of date, and why. */
export default function CampaignNotices({ staleChannels, onRetry }: CampaignNoticesProps) {
  const { t } = useTranslation();
  const nowMs = useCurrentMinuteMs();

  const errorCodes = new Set(staleChannels.map(({ errorCode }) => errorCode));
  // ReconnectBanners explains a revocation.
  errorCodes.delete('auth_revoked');
  errorCodes.delete('ads_revoked');
  const sentences = [...errorCodes].map((code): string => {
    if (code === 'network') return t('dashboard.offline');
    const names = joinChannelNames(staleChannels.filter(({ errorCode }) => errorCode === code));
    return t('dashboard.channelError', { names, reason: t(`errors.${code}`) });
  });
  const fetchTimesMs = staleChannels.flatMap(({ fetchedAtMs }) => fetchedAtMs ?? []);
  if (fetchTimesMs.length > 0) {
    const time = formatMoment(Math.min(...fetchTimesMs), nowMs);
    sentences.unshift(t('dashboard.lastUpdated', { time }));
  }

  return (
    <>
      <ReconnectBanners />
      <ConnectAdsBanners />
      {sentences.length > 0 && (
        <InlineBanner
          tone="warning"
          message={sentences.join(' ')}
          action={errorCodes.size > 0 ? { label: t('common.retry'), onPress: onRetry } : undefined}
          testID="banner-stale"
        />
      )}
    </>
  );
}
