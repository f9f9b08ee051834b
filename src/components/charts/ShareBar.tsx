import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Figure } from '../../../core/metrics';
import { defineStyles, radii, usePalette, type ColorName } from '../../theme';

type ShareBarProps = {
  /** A fraction of the bar's width. An unknown share leaves the track empty. */
  share: Figure;
  color?: ColorName;
  /** Fills the rest of the bar, where that is a quantity of its own. */
  remainderColor?: ColorName;
  height?: number;
};

/** A horizontal bar. The figures beside it are its text equivalent. */
export default function ShareBar({
  share,
  color = 'primary',
  remainderColor,
  height = 8,
}: ShareBarProps) {
  const styles = useStyles();
  const palette = usePalette();
  const shareWidth = `${100 * Math.max(0, share ?? 0)}%`;
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      {share !== null && (
        <Svg width="100%" height={height}>
          {remainderColor && (
            <>
              <Rect x={shareWidth} width="100%" height={height} fill={palette[remainderColor]} />
              {/* The gap separates the two parts without relying on colour. */}
              <Rect x={shareWidth} width={2} height={height} fill={palette.card} />
            </>
          )}
          <Rect width={shareWidth} height={height} fill={palette[color]} />
        </Svg>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: palette.neutralFill },
}));
