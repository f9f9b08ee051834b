import { StyleSheet, View } from 'react-native';
import { gaps } from '../theme';
import type { GlyphName } from './Glyph';
import GlyphCircle from './GlyphCircle';
import ThemedText from './ThemedText';

type IconParagraphProps = { icon: GlyphName; title: string; detail: string };

export default function IconParagraph({ icon, title, detail }: IconParagraphProps) {
  return (
    <View style={styles.paragraph}>
      <GlyphCircle name={icon} />
      <View style={styles.texts}>
        <ThemedText variant="heading">{title}</ThemedText>
        <ThemedText color="textMuted">{detail}</ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { flexDirection: 'row', alignItems: 'flex-start', gap: gaps.large },
  texts: { flex: 1, gap: 2 },
});
