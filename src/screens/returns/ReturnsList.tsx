import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Period } from '../../../core/periods';
import { SECOND_MS } from '../../../core/time';
import PageList from '../../components/PageList';
import SectionHeading from '../../components/SectionHeading';
import { useRefresh } from '../../hooks/useRefresh';
import { useReturnsSync } from '../../hooks/useReturnsSync';
import { useStoredReturns, type AccountReturnsView } from '../../hooks/useStoredReturns';
import { gaps } from '../../theme';
import ProductReturnsCard from './ProductReturnsCard';
import ReturnsEmptyState from './ReturnsEmptyState';
import ReturnsNotices from './ReturnsNotices';
import ReturnsTotalCard from './ReturnsTotalCard';

const DRAW_DISTANCE = 600;
// A short import would flash rates for a part of the period, so those wait this long for the rest.
const PARTIAL_RATES_DELAY_MS = 5 * SECOND_MS;

function lacksEarlierDays({ coveredRange, firstMissingDay }: AccountReturnsView): boolean {
  return firstMissingDay !== null && (!coveredRange || firstMissingDay < coveredRange.start);
}

export default function ReturnsList({ period }: { period: Period }) {
  const { t } = useTranslation();
  const pullToRefresh = useRefresh();
  const { accounts, products, titlesByAsin, isLoading } = useStoredReturns(period);
  const sync = useReturnsSync(accounts);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), PARTIAL_RATES_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const isAwaitingImport = !hasDelayElapsed && sync.isStarting && accounts.some(lacksEarlierDays);
  const hasFigures = !isAwaitingImport && accounts.some(({ coveredRange }) => coveredRange);

  return (
    <PageList
      data={hasFigures ? products : []}
      keyExtractor={({ asin }) => asin}
      renderItem={({ item }) => (
        <ProductReturnsCard product={item} reportTitle={titlesByAsin.get(item.asin)} />
      )}
      pullToRefresh={pullToRefresh}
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

const styles = StyleSheet.create({ header: { gap: gaps.medium, paddingTop: gaps.medium } });
