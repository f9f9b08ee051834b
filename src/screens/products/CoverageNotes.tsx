import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mergeRanges } from '../../../core/days';
import type { ChannelProductAds } from '../../../core/productAdSpend';
import ThemedText from '../../components/ThemedText';
import { formatDayRange } from '../../i18n/dates';
import { joinChannelNames } from '../../i18n/names';

/** Says which days and marketplaces the list covers. */
export default function CoverageNotes({
  channelProducts,
}: {
  channelProducts: ChannelProductAds[];
}) {
  const { t } = useTranslation();
  const reported = channelProducts.filter(({ products }) => products !== null);
  if (reported.length === 0) return null;

  const unreported = channelProducts.filter(({ products }) => products === null);
  const incomplete = reported.filter(({ isComplete }) => !isComplete);
  const notes = [
    reported.some(({ isWidened }) => isWidened) && t('products.widened'),
    unreported.length > 0 && t('products.notReportedFor', { names: joinChannelNames(unreported) }),
    incomplete.length > 0 && t('products.incompleteFor', { names: joinChannelNames(incomplete) }),
  ].filter(Boolean);

  return (
    <View testID="products-coverage" style={styles.notes}>
      <ThemedText variant="label">
        {formatDayRange(reported.map(({ range }) => range).reduce(mergeRanges))}
      </ThemedText>
      {notes.length > 0 && (
        <ThemedText variant="caption" color="textMuted">
          {notes.join(' ')}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: 2 } });
