import type { LayoutChangeEvent } from 'react-native';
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

type ChoiceButtonsProps<Value> = Omit<SingleChoiceProps<Value>, 'accessibilityLabel'> & {
  style: TappableProps['style'];
  selectedStyle: TappableProps['style'];
  variant?: TextVariant;
  onChoiceLayout?: (value: Value, event: LayoutChangeEvent) => void;
};

/** The members of a radio group, without their container. */
export default function ChoiceButtons<Value extends string>({
  choices,
  selectedValue,
  onSelect,
  style,
  selectedStyle,
  variant = 'label',
  onChoiceLayout,
}: ChoiceButtonsProps<Value>) {
  return choices.map(({ value, label, icon, testID }) => {
    const isSelected = value === selectedValue;
    const color = isSelected ? 'primary' : 'textMuted';
    return (
      <Tappable
        key={value}
        role="radio"
        aria-checked={isSelected}
        testID={testID}
        onPress={() => onSelect(value)}
        onLayout={onChoiceLayout && ((event) => onChoiceLayout(value, event))}
        style={[style, isSelected && selectedStyle]}
      >
        {icon && <Glyph name={icon} size={14} color={color} />}
        <ThemedText variant={variant} color={color}>
          {label}
        </ThemedText>
      </Tappable>
    );
  });
}
