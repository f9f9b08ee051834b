import Svg, { Circle, Path } from 'react-native-svg';
import type { Figure } from '../../core/metrics';
import { usePalette } from '../theme';

const WIDTH = 124;
const HEIGHT = 44;
const DOT_RADIUS = 3.5;

/** A small line without axes. Unknown values are left out, and the last segment is unfinished. */
export default function TrendLine({ values }: { values: Figure[] }) {
  const color = usePalette().headlineAccent;
  const maxValue = Math.max(1, ...values.map((value) => value ?? 0));
  const baselineY = HEIGHT - DOT_RADIUS;
  const points = values.map((value, index) =>
    value === null
      ? null
      : {
          x: DOT_RADIUS + (index / (values.length - 1)) * (WIDTH - 2 * DOT_RADIUS),
          y: baselineY - (value / maxValue) * (baselineY - DOT_RADIUS),
        },
  );
  const finishedPoints = points.slice(0, -1).filter((point) => point !== null);
  const [firstPoint] = finishedPoints;
  const lastFinishedPoint = finishedPoints.at(-1);
  const currentPoint = points.at(-1);
  if (!firstPoint || !lastFinishedPoint) return null;

  const linePath = `M${finishedPoints.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Path d={`${linePath}V${baselineY}H${firstPoint.x}Z`} fill={color} fillOpacity={0.14} />
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {currentPoint && (
        <>
          <Path
            d={`M${lastFinishedPoint.x} ${lastFinishedPoint.y}L${currentPoint.x} ${currentPoint.y}`}
            stroke={color}
            strokeWidth={1.5}
            strokeDasharray="2 3"
          />
          <Circle cx={currentPoint.x} cy={currentPoint.y} r={DOT_RADIUS} fill={color} />
        </>
      )}
    </Svg>
  );
}
