import { useTranslation } from 'react-i18next';
import type { ChannelSales } from '../../../core/salesSummary';
import ProgressNotice from '../../components/ProgressNotice';
import { useSalesProgressStore } from '../../stores/salesProgressStore';

export default function SalesImportProgress({ channelSales }: { channelSales: ChannelSales[] }) {
  const { t } = useTranslation();
  const pendingChannels = channelSales.filter(({ series }) => series === null);
  const isImporting = useSalesProgressStore(({ syncingKeys }) =>
    pendingChannels.some(({ channel }) => syncingKeys.includes(channel.key)),
  );
  if (!isImporting) return null;

  const counts = {
    doneCount: channelSales.length - pendingChannels.length,
    totalCount: channelSales.length,
  };
  return (
    <ProgressNotice {...counts} message={t('dashboard.importing', counts)} testID="sales-import" />
  );
}
