import { useTranslation } from 'react-i18next';
import InlineBanner from '../../components/InlineBanner';
import type { StaleChannel } from '../../hooks/useCampaigns';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { formatMoment } from '../../i18n/dates';
import { joinChannelNames } from '../../i18n/names';
import { useStackNavigation } from '../../navigation';
import { useAccountsStore } from '../../stores/accountsStore';
import { useAdsConnectionsStore } from '../../stores/adsConnectionsStore';
import ReconnectBanners from '../dashboard/ReconnectBanners';

type CampaignNoticesProps = { staleChannels: StaleChannel[]; onRetry: () => void };

function ConnectAdsBanners() {
  const { t } = useTranslation();
  const { navigate } = useStackNavigation();
  const accounts = useAccountsStore((state) => state.accounts);
  const connections = useAdsConnectionsStore((state) => state.connections);
  return accounts
    .filter(({ sellerId }) => !connections[sellerId])
    .map(({ sellerId, storeName }) => (
      <InlineBanner
        key={sellerId}
        tone="info"
        message={t('campaigns.notConnected', { storeName })}
        action={{
          label: t('campaigns.connectAds'),
          onPress: () => navigate('ConnectAds', { sellerId }),
        }}
      />
    ));
}

/** Says which campaigns are missing or out of date, and why. */
export default function CampaignNotices({ staleChannels, onRetry }: CampaignNoticesProps) {
  const { t } = useTranslation();
  const nowMs = useCurrentMinuteMs();

  const errorCodes = new Set(staleChannels.map(({ errorCode }) => errorCode));
  // ReconnectBanners explains a revocation.
  errorCodes.delete('auth_revoked');
  errorCodes.delete('ads_revoked');
  const sentences = [...errorCodes].map((code): string => {
    if (code === 'network') return t('errors.network');
    const names = joinChannelNames(staleChannels.filter(({ errorCode }) => errorCode === code));
    return t('campaigns.channelError', { names, reason: t(`errors.${code}`) });
  });
  const fetchTimesMs = staleChannels.flatMap(({ fetchedAtMs }) => fetchedAtMs ?? []);
  if (fetchTimesMs.length > 0) {
    const time = formatMoment(Math.min(...fetchTimesMs), nowMs);
    sentences.unshift(t('campaigns.lastUpdated', { time }));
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
