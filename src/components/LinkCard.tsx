import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, gaps, radii } from '../theme';
import Glyph, { type GlyphName } from './Glyph';
import SurfaceCard from './SurfaceCard';
import ThemedText from './ThemedText';

type LinkCardProps = {
  icon: GlyphName;
  title: string;
  subtitle?: string;
  /** Shown before the chevron, such as a `ToneTag`. */
  accessory?: ReactNode;
  onPress: () => void;
  testID?: string;
};

export default function LinkCard({
  icon,
  title,
  subtitle,
  accessory,
  onPress,
  testID,
}: LinkCardProps) {
  const styles = useStyles();
  return (
    <SurfaceCard onPress={onPress} testID={testID} style={styles.card}>
      <View style={styles.iconCircle}>
        <Glyph name={icon} />
      </View>
      <View style={styles.texts}>
        <ThemedText variant="heading">{title}</ThemedText>
        {subtitle ? (
          <ThemedText variant="caption" color="textMuted">
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {accessory}
      <Glyph name="chevron-right" size={22} color="textMuted" />
    </SurfaceCard>
  );
}

const useStyles = defineStyles((palette) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: gaps.large },
  iconCircle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.infoFill,
  },
  texts: { flex: 1, gap: 2 },
}));
