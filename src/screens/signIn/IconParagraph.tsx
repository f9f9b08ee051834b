import { View } from 'react-native';
import Glyph, { type GlyphName } from '../../components/Glyph';
import ThemedText from '../../components/ThemedText';
import { defineStyles, gaps, radii } from '../../theme';

type IconParagraphProps = { icon: GlyphName; title: string; detail: string };

export default function IconParagraph({ icon, title, detail }: IconParagraphProps) {
  const styles = useStyles();
  return (
    <View style={styles.paragraph}>
      <View style={styles.iconTile}>
        <Glyph name={icon} />
      </View>
      <View style={styles.texts}>
        <ThemedText variant="heading">{title}</ThemedText>
        <ThemedText color="textMuted">{detail}</ThemedText>
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  paragraph: { flexDirection: 'row', alignItems: 'flex-start', gap: gaps.large },
  iconTile: { padding: gaps.medium, borderRadius: radii.pill, backgroundColor: palette.infoFill },
  texts: { flex: 1, gap: 2 },
}));
