import type { AdTableName } from '../../../core/contracts/ads';
import ReconnectBanners from '../dashboard/ReconnectBanners';
import AdSyncNotices from './AdSyncNotices';
import ConnectAdsBanners from './ConnectAdsBanners';

/** Says why a screen's ad figures are missing or behind, and what to do about it. */
export default function AdsStatusNotices({ subject = 'campaigns' }: { subject?: AdTableName }) {
  // Campaign totals appear beside sales, whose screens have the reconnect and offline banners.
  const hasSalesBanners = subject === 'campaigns';
  return (
    <>
      {!hasSalesBanners && <ReconnectBanners />}
      <ConnectAdsBanners />
      <AdSyncNotices subject={subject} hasOfflineBanner={hasSalesBanners} />
    </>
  );
}
