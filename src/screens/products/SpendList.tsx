import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  countProductRows,
  limitToFreePlan,
  type CurrencyRanking,
  type SpendRow,
} from '../../../core/productRanking';
import FittedFigure from '../../components/FittedFigure';
import LinkCard from '../../components/LinkCard';
import PageList from '../../components/PageList';
import ThemedText from '../../components/ThemedText';
import ToneTag from '../../components/ToneTag';
import { useIsPro } from '../../hooks/useIsPro';
import { useRefresh } from '../../hooks/useRefresh';
import { formatMinorAmount, formatCount } from '../../i18n/figures';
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
          value={formatMinorAmount(spendMinor, currency)}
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

export default function SpendList({ rankings, header, emptyState }: SpendListProps) {
  const isPro = useIsPro();
  const pullToRefresh = useRefresh();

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

  return (
    <PageList
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        !isPro && items.length > 0 ? <UnlockRow hiddenCount={hiddenCount} /> : null
      }
      pullToRefresh={pullToRefresh}
      testID="product-list"
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: gaps.medium },
  heading: { flexDirection: 'row', alignItems: 'center', gap: gaps.medium, marginTop: gaps.card },
  total: { flex: 1 },
});
