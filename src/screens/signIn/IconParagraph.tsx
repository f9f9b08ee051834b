import { StyleSheet, View } from 'react-native';
import type { GlyphName } from '../../components/Glyph';
import GlyphCircle from '../../components/GlyphCircle';
import ThemedText from '../../components/ThemedText';
import { gaps } from '../../theme';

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
