import { StyleSheet, type TextStyle } from 'react-native';
import { formatCompact } from '../../i18n/chartFigures';
import { gaps } from '../../theme';
import ThemedText from '../ThemedText';
import { PLOT_HEIGHT, type ChartScale } from './chartGeometry';

export const VALUE_AXIS_WIDTH = 44;
export const AXIS_LABEL_HEIGHT = 16;
const CHARACTER_WIDTH = 7;

type AxisLabelsProps = {
  scale: ChartScale;
  pointCount: number;
  getTimeLabel: (index: number) => string;
};

/** Labels the value axis on the right, and as many points as fit, counting back from the last. */
export default function AxisLabels({ scale, pointCount, getTimeLabel }: AxisLabelsProps) {
  const lastIndex = pointCount - 1;
  // Two spare characters cover a longer label and the gap between labels.
  const labelWidth = (getTimeLabel(lastIndex).length + 2) * CHARACTER_WIDTH;
  const indexStep = Math.ceil(labelWidth / scale.slotWidth);
  const getLabelLeft = (index: number) => scale.getX(index) - labelWidth / 2;
  const labelledIndexes = Array.from(
    { length: Math.ceil(pointCount / indexStep) },
    (_, stepCount) => lastIndex - stepCount * indexStep,
  ).filter((index) => getLabelLeft(index) > -gaps.card);

  // The labels have fixed room. Exact values are in the readout, which follows the text size.
  const renderLabel = (key: number, text: string, frame: TextStyle) => (
    <ThemedText key={key} color="textMuted" allowFontScaling={false} style={[styles.label, frame]}>
      {text}
    </ThemedText>
  );

  return (
    <>
      {scale.ticks.map((tick) =>
        renderLabel(tick, formatCompact(tick), {
          top: scale.getY(tick) - AXIS_LABEL_HEIGHT / 2,
          right: 0,
        }),
      )}
      {labelledIndexes.map((index) =>
        renderLabel(index, getTimeLabel(index), {
          top: PLOT_HEIGHT,
          left: getLabelLeft(index),
          width: labelWidth,
          textAlign: 'center',
        }),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', fontSize: 11, lineHeight: AXIS_LABEL_HEIGHT },
});
