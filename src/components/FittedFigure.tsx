import { useState } from 'react';
import { PixelRatio, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { textStyles, type ColorName, type TextVariant } from '../theme';
import { estimateWidthEm } from './figureWidth';
import ThemedText from './ThemedText';

export type FittedFigureProps = {
  value: string;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'right';
  /** A width that the parent guarantees. */
  minWidth?: number;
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
  minWidth = 0,
  testID,
}: FittedFigureProps) {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const preferredSize = textStyles[variant].fontSize * PixelRatio.getFontScale();
  const widthEm = estimateWidthEm(value);
  // A measurement costs a layout event and a second render, for each figure of a list.
  const canOverflow = preferredSize * widthEm > minWidth;
  const fontSize = Math.min(preferredSize, Math.floor(availableWidth / widthEm));

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A covered screen reports a width of zero.
    setAvailableWidth(nativeEvent.layout.width || Infinity);
  }

  return (
    <ThemedText
      // A handler that is added later gets no event until the layout changes, so this remounts.
      key={String(canOverflow)}
      variant={variant}
      color={color}
      testID={testID}
      allowFontScaling={false}
      onLayout={canOverflow ? handleLayout : undefined}
      style={[styles.figure, { fontSize, textAlign: align }]}
    >
      {value}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'stretch', fontVariant: ['tabular-nums'] },
});
