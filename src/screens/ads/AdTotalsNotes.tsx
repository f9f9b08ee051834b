import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { AdSummary } from '../../../core/adSummary';
import ThemedText from '../../components/ThemedText';
import { joinChannelNames } from '../../i18n/names';
import { gaps } from '../../theme';
import { describeAdCoverage } from './describeAdCoverage';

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

  return [
    ...groups
      .filter(({ items }) => items.length > 0)
      .map(({ key, items }) => t(`ads.notes.${key}`, { names: joinChannelNames(items) })),
    ...describeAdCoverage(channels),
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
