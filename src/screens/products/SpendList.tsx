import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  countProductRows,
  limitToFreePlan,
  type CurrencyRanking,
  type SpendRow,
} from '../../../core/productRanking';
import FittedFigure from '../../components/FittedFigure';
import LinkCard from '../../components/LinkCard';
import ThemedText from '../../components/ThemedText';
import ToneTag from '../../components/ToneTag';
import { useIsPro } from '../../hooks/useIsPro';
import { useRefresh } from '../../hooks/useRefresh';
import { formatAmount, formatCount } from '../../i18n/figures';
import { useStackNavigation } from '../../navigation';
import { gaps } from '../../theme';
import SpendRowCard from './SpendRowCard';

type ListItem = CurrencyRanking | SpendRow;

type SpendListProps = {
  rankings: CurrencyRanking[];
  header: ReactElement;
  emptyState: ReactElement;
};

function CurrencyHeading({ currency, spendMinor }: CurrencyRanking) {
  const { t } = useTranslation();
  return (
    <View accessible role="heading" style={styles.heading}>
      <ThemedText variant="overline" color="textMuted">
        {t('products.currencyHeading', { currency })}
      </ThemedText>
      <View style={styles.total}>
        <FittedFigure
          value={formatAmount(spendMinor, currency)}
          variant="heading"
          align="right"
          testID={`products-spend-${currency}`}
        />
      </View>
    </View>
  );
}

function UnlockRow({ hiddenCount }: { hiddenCount: number }) {
  const { t } = useTranslation();
  const { navigate } = useStackNavigation();
  return (
    <LinkCard
      icon="lock-outline"
      title={t('products.unlockTitle')}
      subtitle={t('products.unlockDetail', {
        count: hiddenCount,
        formattedCount: formatCount(hiddenCount),
      })}
      accessory={<ToneTag tone="info" label={t('common.pro')} />}
      onPress={() => navigate('Paywall', {})}
      testID="unlock-row"
    />
  );
}

function renderItem({ item }: { item: ListItem }) {
  return (
    <View style={styles.item}>
      {'currency' in item ? <CurrencyHeading {...item} /> : <SpendRowCard {...item} />}
    </View>
  );
}

const getItemType = (item: ListItem) => ('currency' in item ? 'heading' : 'row');

// Keyed by rank, so that the scroll position does not follow a product that a new report moves.
const getItemKey = (_item: ListItem, index: number) => String(index);

export default function SpendList({ rankings, header, emptyState }: SpendListProps) {
  const insets = useSafeAreaInsets();
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const { isRefreshing, refresh } = useRefresh();

  const { items, hiddenCount } = useMemo(() => {
    const visibleRankings = isPro ? rankings : limitToFreePlan(rankings);
    return {
      items: visibleRankings.flatMap((ranking): ListItem[] => [
        ranking,
        ...ranking.productRows,
        ...ranking.unassignedRows,
      ]),
      hiddenCount: countProductRows(rankings) - countProductRows(visibleRankings),
    };
  }, [isPro, rankings]);

  // Covered rows measure zero, and FlashList would then estimate that all rows fit on the screen.
  if (!isFocused) return null;

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      keyExtractor={getItemKey}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        !isPro && items.length > 0 ? <UnlockRow hiddenCount={hiddenCount} /> : null
      }
      refreshing={isRefreshing}
      onRefresh={refresh}
      tabIndex={0}
      contentContainerStyle={{
        paddingHorizontal: gaps.page,
        paddingBottom: gaps.page + insets.bottom,
      }}
      testID="product-list"
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: gaps.medium },
  heading: { flexDirection: 'row', alignItems: 'center', gap: gaps.medium, marginTop: gaps.card },
  total: { flex: 1 },
});
