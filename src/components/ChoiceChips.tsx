import { ScrollView } from 'react-native';
import { defineStyles, gaps, radii } from '../theme';
import type { GlyphName } from './Glyph';
import Tappable from './Tappable';
import ThemedText from './ThemedText';
import { useChoiceScroll } from './useChoiceScroll';

export type Choice<Value> = { value: Value; label: string; icon?: GlyphName; testID?: string };

export type SingleChoiceProps<Value> = {
  accessibilityLabel: string;
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

/** A single-choice row that scrolls sideways, through the padding of its page. */
export default function ChoiceChips<Value extends string>({
  accessibilityLabel,
  choices,
  selectedValue,
  onSelect,
}: SingleChoiceProps<Value>) {
  const styles = useStyles();
  const { scrollViewRef, handleChoiceLayout } = useChoiceScroll(selectedValue);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={accessibilityLabel}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {choices.map(({ value, label, testID }) => (
        <Tappable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          testID={testID}
          onPress={() => onSelect(value)}
          onLayout={(event) => handleChoiceLayout(value, event)}
          style={[styles.chip, value === selectedValue && styles.selectedChip]}
        >
          <ThemedText variant="label" color={value === selectedValue ? 'primary' : 'textMuted'}>
            {label}
          </ThemedText>
        </Tappable>
      ))}
    </ScrollView>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gaps.page },
  content: { gap: gaps.small, paddingHorizontal: gaps.page },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: gaps.medium,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selectedChip: { borderColor: palette.primary, backgroundColor: palette.infoFill },
}));
