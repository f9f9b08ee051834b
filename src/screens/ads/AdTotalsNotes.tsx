import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { getShortenedRange, type AdSummary, type ChannelAdTotal } from '../../../core/adSummary';
import ThemedText from '../../components/ThemedText';
import { formatDayRange } from '../../i18n/dates';
import { joinChannelNames } from '../../i18n/names';
import { gaps } from '../../theme';

function formatShortenedRange(total: ChannelAdTotal): string | null {
  const range = getShortenedRange(total, total.range);
  return range && formatDayRange(range);
}

function listGapNotes({ channels, currencyLines, adOrderCount }: AdSummary): string[] {
  if (currencyLines.every(({ spendMinor }) => spendMinor === null))
    return [t('ads.notes.allMissing')];

  const connected = channels.filter(({ connection }) => connection !== 'notConnected');
  const groups = [
    { key: 'notConnected', items: channels.filter((total) => !connected.includes(total)) },
    { key: 'missing', items: connected.filter(({ spendMinor }) => spendMinor === null) },
    {
      key: 'ordersMissing',
      items: connected.filter(
        (total) =>
          adOrderCount !== null && total.spendMinor !== null && total.adOrderCount === null,
      ),
    },
  ] as const;
  const shortenedRanges = new Set(channels.flatMap((total) => formatShortenedRange(total) ?? []));

  return [
    ...groups
      .filter(({ items }) => items.length > 0)
      .map(({ key, items }) => t(`ads.notes.${key}`, { names: joinChannelNames(items) })),
    ...[...shortenedRanges].map((dates) =>
      t('ads.notes.covered', {
        names: joinChannelNames(channels.filter((total) => formatShortenedRange(total) === dates)),
        dates,
      }),
    ),
  ];
}

/** Which marketplaces and days the ad totals lack. */
export default function AdTotalsNotes({ summary }: { summary: AdSummary }) {
  const notes = listGapNotes(summary);
  if (notes.length === 0) return null;

  return (
    <View testID="ad-notes" style={styles.notes}>
      {notes.map((note) => (
        <ThemedText key={note} variant="caption" color="warning">
          {note}
        </ThemedText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: gaps.tight } });
