import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../theme';
import Glyph from './Glyph';

const HINT_WIDTH = 52;

/** Fades one edge of a horizontal row under a chevron. Touches pass through to the row. */
export default function ScrollEdgeHint({ edge }: { edge: 'left' | 'right' }) {
  const gradientId = useId();
  const { card } = usePalette();
  return (
    <View aria-hidden style={[styles.hint, styles[edge]]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={card} stopOpacity={0} />
            <Stop offset={0.6} stopColor={card} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Glyph name="chevron-right" size={22} color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HINT_WIDTH,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  left: { left: 0, transform: [{ scaleX: -1 }] },
  right: { right: 0 },
});
