import { StyleSheet, View } from 'react-native';
import { gaps, radii, usePalette, type ColorName } from '../../theme';
import ThemedText from '../ThemedText';

export default function LegendItem({ color, label }: { color: ColorName; label: string }) {
  const palette = usePalette();
  return (
    <View style={styles.item}>
      <View style={[styles.dot, { backgroundColor: palette[color] }]} />
      <ThemedText variant="label" style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: gaps.small, minHeight: 20 },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
