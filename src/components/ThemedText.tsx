import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, textStyles, usePalette, type ColorName, type TextVariant } from '../theme';

type ThemedTextProps = TextProps & { variant?: TextVariant; color?: ColorName };

export default function ThemedText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: ThemedTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[styles[variant], { color: palette[color] }, style]}
    />
  );
}

const styles = StyleSheet.create(textStyles);
