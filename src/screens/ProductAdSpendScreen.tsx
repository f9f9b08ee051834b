import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { rankProductsBySpend } from '../../core/productRanking';
import StateMessage from '../components/StateMessage';
import UnderlineTabs from '../components/UnderlineTabs';
import { useChannels } from '../hooks/useChannels';
import { usePeriod } from '../hooks/usePeriod';
import { useProductAds } from '../hooks/useProductAds';
import { getChannelName } from '../i18n/names';
import type { ScreenProps } from '../navigation';
import { gaps } from '../theme';
import AdsStatusNotices from './ads/AdsStatusNotices';
import PeriodBar from './period/PeriodBar';
import CoverageNotes from './products/CoverageNotes';
import EmptySpendState from './products/EmptySpendState';
import SpendList from './products/SpendList';
import DetailLayout from './shell/DetailLayout';

const ALL_CHANNELS = 'all';

export default function ProductAdSpendScreen({ navigation, route }: ScreenProps<'ProductAdSpend'>) {
  const { t } = useTranslation();
  const channels = useChannels();
  const period = usePeriod();
  const { channelProducts, isLoading } = useProductAds(period);
  const { channelKey = ALL_CHANNELS } = route.params;

  const selectedProducts = useMemo(
    () => channelProducts.filter(({ channel }) => [ALL_CHANNELS, channel.key].includes(channelKey)),
    [channelProducts, channelKey],
  );
  const rankings = useMemo(() => rankProductsBySpend(selectedProducts), [selectedProducts]);

  const channelChoices = [
    { value: ALL_CHANNELS, label: t('products.allMarketplaces'), testID: 'products-filter-all' },
    ...channels.map((channel) => ({
      value: channel.key,
      label: getChannelName(channel),
      testID: `products-filter-${channel.marketplace.countryCode}`,
    })),
  ];

  return (
    <DetailLayout title={t('products.title')}>
      {channels.length > 1 && (
        <UnderlineTabs
          accessibilityLabel={t('products.marketplace')}
          choices={channelChoices}
          selectedValue={channelKey}
          onSelect={(value) => navigation.setParams({ channelKey: value })}
        />
      )}
      <PeriodBar />
      <SpendList
        // A new selection starts at the top.
        key={JSON.stringify([period, channelKey])}
        rankings={rankings}
        header={
          <View style={styles.header}>
            <AdsStatusNotices subject="products" />
            <CoverageNotes channelProducts={selectedProducts} />
          </View>
        }
        emptyState={
          isLoading ? (
            <StateMessage isLoading title={t('common.loading')} />
          ) : (
            <EmptySpendState channelProducts={selectedProducts} />
          )
        }
      />
    </DetailLayout>
  );
}

const styles = StyleSheet.create({ header: { gap: gaps.small, paddingTop: gaps.medium } });
