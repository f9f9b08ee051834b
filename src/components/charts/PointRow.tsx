import { StyleSheet, View } from 'react-native';
import { gaps, type ColorName } from '../../theme';
import ThemedText from '../ThemedText';
import ToneTag from '../ToneTag';

export type PointDescription = {
  dates: string;
  value: string;
  /** Why the value is not final. */
  caveat?: string;
  valueColor?: ColorName;
};

/** One point's exact figures. */
export default function PointRow({
  dates,
  value,
  details,
  caveat,
  valueColor = 'amount',
}: PointDescription & { details: string[] }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.line}>
        <ThemedText variant="label" testID="point-dates">
          {dates}
        </ThemedText>
        {caveat ? <ToneTag label={caveat} /> : null}
      </View>
      <ThemedText variant="heading" color={valueColor} testID="point-value">
        {value}
      </ThemedText>
      <ThemedText variant="caption" color="textMuted">
        {details.join('\n')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: gaps.small,
    minHeight: 20,
  },
});
