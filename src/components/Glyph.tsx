import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { usePalette, type ColorName } from '../theme';

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

type GlyphProps = { name: GlyphName; size?: number; color?: ColorName };

/** A decorative icon. The text or control beside it carries the accessible label. */
export default function Glyph({ name, size = 20, color = 'primary' }: GlyphProps) {
  const palette = usePalette();
  return <MaterialCommunityIcons name={name} size={size} color={palette[color]} aria-hidden />;
}
