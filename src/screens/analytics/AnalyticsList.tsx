import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PageList from '../../components/PageList';
import StateMessage from '../../components/StateMessage';
import type { AnalyticsSummary } from '../../hooks/useAnalyticsSummary';
import { useRefresh } from '../../hooks/useRefresh';
import { gaps } from '../../theme';
import ReconnectBanners from '../dashboard/ReconnectBanners';
import SalesImportProgress from '../dashboard/SalesImportProgress';
import StaleBanner from '../dashboard/StaleBanner';

const SCROLLING_DRAW_DISTANCE = 500;

type CardItem = { currency: string } | { channel: { key: string } };

type AnalyticsListProps<Item> = {
  source: AnalyticsSummary;
  items: Item[];
  renderCard: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactElement;
};

function getItemKey(item: CardItem): string {
  return 'channel' in item ? item.channel.key : item.currency;
}

/** A tab's cards under the sync notices. Only the cards on screen are computed and drawn. */
export default function AnalyticsList<Item extends CardItem>({
  source: { channelSales, isLoading },
  items,
  renderCard,
  header,
  footer,
}: AnalyticsListProps<Item>) {
  const { t } = useTranslation();
  const pullToRefresh = useRefresh();
  const [hasScrolled, setHasScrolled] = useState(false);
  if (isLoading) return <StateMessage isLoading title={t('common.loading')} />;

  return (
    <PageList
      data={items}
      keyExtractor={getItemKey}
      // The key stops a recycled card from keeping another card's selected point.
      renderItem={({ item }) => (
        <View key={getItemKey(item)} style={styles.card}>
          {renderCard(item)}
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {/* Gives the first notice a gap above it, and adds no height when there is none. */}
          <View />
          <ReconnectBanners />
          <StaleBanner channelSales={channelSales} />
          <SalesImportProgress channelSales={channelSales} />
          {header}
        </View>
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.card}
      // Cards below the screen would delay the first frame, so they wait for a scroll.
      drawDistance={hasScrolled ? SCROLLING_DRAW_DISTANCE : 0}
      onScroll={() => setHasScrolled(true)}
      pullToRefresh={pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: gaps.medium },
  card: { paddingTop: gaps.medium },
});
