import { useMemo } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';
import { usePalette } from '../../theme';
import type { ChartMarksProps } from './ChartBars';
import { PLOT_HEIGHT, buildLinePaths } from './chartGeometry';

// Points closer together than this would merge under the thicker stroke.
const MIN_THICK_STROKE_SLOT_WIDTH = 2;

export default function ChartLine({ points, scale, selectedIndex }: ChartMarksProps) {
  const palette = usePalette();
  const paths = useMemo(() => buildLinePaths(scale, points), [scale, points]);
  const selectedX = scale.getX(selectedIndex);
  const selectedValue = points[selectedIndex]?.value ?? null;

  return (
    <>
      <Line x1={selectedX} x2={selectedX} y2={PLOT_HEIGHT} stroke={palette.controlBorder} />
      <Path d={paths.area} fill={palette.primary} fillOpacity={0.12} />
      <G
        fill="none"
        stroke={palette.primary}
        strokeWidth={scale.slotWidth < MIN_THICK_STROKE_SLOT_WIDTH ? 1 : 2}
        strokeLinejoin="round"
      >
        <Path d={paths.finalLine} />
        <Path d={paths.provisionalLine} strokeDasharray="3 3" />
      </G>
      {selectedValue !== null && (
        <Circle
          cx={selectedX}
          cy={scale.getY(selectedValue)}
          r={4}
          fill={palette.card}
          stroke={palette.primary}
          strokeWidth={2}
        />
      )}
    </>
  );
}
