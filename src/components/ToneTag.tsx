import { StyleSheet, View } from 'react-native';
import { gaps, radii, usePalette, type Tone } from '../theme';
import Glyph, { type GlyphName } from './Glyph';
import ThemedText from './ThemedText';

type ToneTagProps = { label: string; tone?: Tone; icon?: GlyphName; testID?: string };

export default function ToneTag({ label, tone = 'neutral', icon, testID }: ToneTagProps) {
  const palette = usePalette();
  return (
    <View testID={testID} style={[styles.tag, { backgroundColor: palette[`${tone}Fill`] }]}>
      {icon && <Glyph name={icon} size={14} color={tone} />}
      <ThemedText variant="tag" color={tone} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.tight,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
