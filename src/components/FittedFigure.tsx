import { useState } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { textStyles, type ColorName, type TextVariant } from '../theme';
import { estimateWidthEm } from './figureWidth';
import ThemedText from './ThemedText';

export type FittedFigureProps = {
  value: string;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'right';
  testID?: string;
};

/**
 * Shrinks a figure to the width that its parent column gives it. `adjustsFontSizeToFit` is not
 * used because it needs `numberOfLines`, which truncates whenever the fit fails.
 */
export default function FittedFigure({
  value,
  variant = 'strong',
  color = 'amount',
  align = 'left',
  testID,
}: FittedFigureProps) {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const preferredSize = textStyles[variant].fontSize * PixelRatio.getFontScale();
  const fontSize = Math.min(preferredSize, Math.floor(availableWidth / estimateWidthEm(value)));
  return (
    <ThemedText
      variant={variant}
      color={color}
      testID={testID}
      allowFontScaling={false}
      // A covered screen reports a width of zero.
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || Infinity)}
      style={[styles.figure, { fontSize, textAlign: align }]}
    >
      {value}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'stretch', fontVariant: ['tabular-nums'] },
});
