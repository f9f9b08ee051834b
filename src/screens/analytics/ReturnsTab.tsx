import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import SectionHeading from '../../components/SectionHeading';
import { usePeriod } from '../../hooks/usePeriod';
import { useRefresh } from '../../hooks/useRefresh';
import { useReturnsSync } from '../../hooks/useReturnsSync';
import { useStoredReturns, type AccountReturnsView } from '../../hooks/useStoredReturns';
import { gaps } from '../../theme';
import ProductReturnsCard from '../returns/ProductReturnsCard';
import ReturnsEmptyState from '../returns/ReturnsEmptyState';
import ReturnsNotices from '../returns/ReturnsNotices';
import ReturnsTotalCard from '../returns/ReturnsTotalCard';

const DRAW_DISTANCE = 600;

function lacksEarlierDays({ coveredRange, firstMissingDay }: AccountReturnsView): boolean {
  return firstMissingDay !== null && (!coveredRange || firstMissingDay < coveredRange.start);
}

export default function ReturnsTab() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const period = usePeriod();
  const { isRefreshing, refresh } = useRefresh();
  const { accounts, products, titlesByAsin, isLoading } = useStoredReturns(period);
  const sync = useReturnsSync(accounts);
  const isFocused = useIsFocused();
  // A covered list measures its rows as zero high, and would then mount all of them.
  if (!isFocused) return null;

  // Rates for a part of the period show only once the rest is known to take a while.
  const isAwaitingImport = sync.isStarting && accounts.some(lacksEarlierDays);
  const hasFigures = !isAwaitingImport && accounts.some(({ coveredRange }) => coveredRange);

  return (
    <FlashList
      // A new period starts at the top.
      key={JSON.stringify(period)}
      tabIndex={0}
      data={hasFigures ? products : []}
      keyExtractor={({ asin }) => asin}
      renderItem={({ item }) => (
        <ProductReturnsCard product={item} reportTitle={titlesByAsin.get(item.asin)} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: gaps.page, paddingBottom: gaps.page + insets.bottom }}
      refreshing={isRefreshing}
      onRefresh={refresh}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={
        <View style={styles.header}>
          <ReturnsNotices accounts={accounts} sync={sync} />
          {hasFigures && <ReturnsTotalCard accounts={accounts} products={products} />}
          {hasFigures && products.length > 0 && <SectionHeading title={t('returns.products')} />}
        </View>
      }
      ListEmptyComponent={
        <ReturnsEmptyState
          isLoading={isLoading}
          isImporting={sync.isImporting}
          isComplete={hasFigures && accounts.every(({ firstMissingDay }) => !firstMissingDay)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: gaps.large } });
