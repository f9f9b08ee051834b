import { useTranslation } from 'react-i18next';
import type { ChannelProductAds } from '../../../core/productAdSpend';
import StateMessage from '../../components/StateMessage';
import { useSyncStatus } from '../../hooks/useSyncStatus';

const STATE_ICONS = {
  notConnected: 'bullhorn-outline',
  noSpend: 'package-variant',
  outsideHistory: 'calendar-remove-outline',
  offline: 'cloud-off-outline',
  notReported: 'timer-sand',
} as const;

function getStateName(channelProducts: ChannelProductAds[], isOffline: boolean) {
  if (channelProducts.length === 0) return 'notConnected';
  if (channelProducts.some(({ isComplete }) => !isComplete)) {
    return isOffline ? 'offline' : 'notReported';
  }
  return channelProducts.every(({ products }) => products) ? 'noSpend' : 'outsideHistory';
}

/** Explains a list without rows. It claims "no spend" only when every day is reported. */
export default function EmptySpendState({
  channelProducts,
}: {
  channelProducts: ChannelProductAds[];
}) {
  const { t } = useTranslation();
  const stateName = getStateName(channelProducts, useSyncStatus() === 'offline');
  return (
    <StateMessage
      icon={STATE_ICONS[stateName]}
      title={t(`products.states.${stateName}.title`)}
      message={t(`products.states.${stateName}.message`)}
      testID="products-empty"
    />
  );
}
