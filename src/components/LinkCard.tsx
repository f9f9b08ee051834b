import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { gaps } from '../theme';
import Glyph, { type GlyphName } from './Glyph';
import GlyphCircle from './GlyphCircle';
import RowTitle from './RowTitle';
import SurfaceCard from './SurfaceCard';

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
  return (
    <SurfaceCard onPress={onPress} testID={testID} style={styles.card}>
      <GlyphCircle name={icon} />
      <RowTitle variant="heading" title={title} subtitle={subtitle} />
      {accessory}
      <Glyph name="chevron-right" size={22} color="textMuted" />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: gaps.large },
});
