import type { TextVariant } from '../theme';
import Glyph, { type GlyphName } from './Glyph';
import Tappable, { type TappableProps } from './Tappable';
import ThemedText from './ThemedText';

export type Choice<Value> = { value: Value; label: string; icon?: GlyphName; testID?: string };

export type SingleChoiceProps<Value> = {
  accessibilityLabel: string;
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

type ChoiceButtonProps = Pick<TappableProps, 'onPress' | 'onLayout' | 'style'> & {
  choice: Choice<string>;
  isSelected: boolean;
  selectedStyle: TappableProps['style'];
  variant?: TextVariant;
};

/** One member of a radio group. */
export default function ChoiceButton({
  choice: { label, icon, testID },
  isSelected,
  style,
  selectedStyle,
  variant = 'label',
  ...handlers
}: ChoiceButtonProps) {
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Tappable
      {...handlers}
      role="radio"
      aria-checked={isSelected}
      testID={testID}
      style={[style, isSelected && selectedStyle]}
    >
      {icon && <Glyph name={icon} size={14} color={color} />}
      <ThemedText variant={variant} color={color}>
        {label}
      </ThemedText>
    </Tappable>
  );
}
