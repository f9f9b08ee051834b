import { Path } from 'react-native-svg';
import { usePalette } from '../../theme';
import { PLOT_HEIGHT, listRuns, type ChartPoint, type ChartScale } from './chartGeometry';

/** The grid, the zero line, and a shaded band that tells unknown points from zeros. */
export default function ChartGrid({ points, scale }: { points: ChartPoint[]; scale: ChartScale }) {
  const palette = usePalette();
  const buildGridLine = (value: number) => `M0 ${scale.getY(value)}H${scale.width}`;
  const unknownBands = listRuns(points, ({ value }) => value === null).map(
    ({ firstIndex, lastIndex }) =>
      `M${firstIndex * scale.slotWidth} 0V${PLOT_HEIGHT}H${(lastIndex + 1) * scale.slotWidth}V0Z`,
  );
  return (
    <>
      <Path d={unknownBands.join('')} fill={palette.warning} fillOpacity={0.12} />
      <Path
        d={scale.ticks.map(buildGridLine).join('')}
        stroke={palette.border}
        testID="chart-grid"
      />
      <Path d={buildGridLine(0)} stroke={palette.controlBorder} />
    </>
  );
}
