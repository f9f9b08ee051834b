import { Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme';
import {
  PLOT_HEIGHT,
  buildBarPath,
  type ChartPoint,
  type ChartScale,
  type PointStyle,
} from './chartGeometry';

export type ChartMarksProps = { points: ChartPoint[]; scale: ChartScale; selectedIndex: number };

/** Draws all bars of one style as one path. */
export default function ChartBars({ points, scale, selectedIndex }: ChartMarksProps) {
  const palette = usePalette();
  const buildPath = (pathStyle: PointStyle) =>
    points
      .map(({ value, style }, index) =>
        style === pathStyle ? buildBarPath(scale, index, value) : '',
      )
      .join('');

  return (
    <>
      <Rect
        x={selectedIndex * scale.slotWidth}
        width={scale.slotWidth}
        height={PLOT_HEIGHT}
        rx={4}
        fill={palette.primary}
        fillOpacity={0.1}
      />
      <Path d={buildPath('context')} fill={palette.controlBorder} />
      <Path d={buildPath('final')} fill={palette.primary} />
      <Path
        d={buildPath('provisional')}
        fill={palette.primary}
        fillOpacity={0.35}
        stroke={palette.primary}
        strokeWidth={1.25}
        strokeDasharray="3 2"
      />
    </>
  );
}
