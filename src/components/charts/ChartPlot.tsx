import { useMemo, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G } from 'react-native-svg';
import AxisLabels, { AXIS_LABEL_HEIGHT, VALUE_AXIS_WIDTH } from './AxisLabels';
import ChartBars from './ChartBars';
import { PLOT_HEIGHT, createScale, type ChartPoint } from './chartGeometry';
import ChartGrid from './ChartGrid';
import ChartLine from './ChartLine';

const MAX_BAR_COUNT = 54;
// Keeps the selection dot of the first and last points inside the drawing.
const DRAWING_MARGIN = 6;

type ChartPlotProps = {
  points: ChartPoint[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  getTimeLabel: (index: number) => string;
  accessibilityLabel: string;
};

export default function ChartPlot({
  points,
  selectedIndex,
  onSelect,
  getTimeLabel,
  accessibilityLabel,
}: ChartPlotProps) {
  const [frameWidth, setFrameWidth] = useState(0);
  const scale = useMemo(
    () => createScale(points, frameWidth - VALUE_AXIS_WIDTH),
    [points, frameWidth],
  );
  const Marks = points.length > MAX_BAR_COUNT ? ChartLine : ChartBars;

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor(nativeEvent.locationX / scale.slotWidth);
    onSelect(Math.min(points.length - 1, Math.max(0, index)));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      testID="chart-plot"
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
      // A vertical drag is taken over by the list, which cancels the release.
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleTouch}
      style={styles.frame}
    >
      {scale.width > 0 && (
        <View aria-hidden style={styles.content}>
          <Svg width={frameWidth} height={PLOT_HEIGHT} style={styles.drawing}>
            <G transform={`translate(${DRAWING_MARGIN} 0)`}>
              <ChartGrid points={points} scale={scale} />
              <Marks points={points} scale={scale} selectedIndex={selectedIndex} />
            </G>
          </Svg>
          <AxisLabels scale={scale} pointCount={points.length} getTimeLabel={getTimeLabel} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT },
  // Touches go to the frame, so that `locationX` is relative to it.
  content: { flex: 1, pointerEvents: 'none' },
  drawing: { marginLeft: -DRAWING_MARGIN },
});
