import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { defineStyles, gaps, radii } from '../theme';
import Tappable from './Tappable';
import ThemedText from './ThemedText';

// Leaves part of the previous chip in view, which shows that the row scrolls.
const SELECTED_CHIP_INSET = 96;

export type Choice<Value> = { value: Value; label: string; testID?: string };

type ChoiceChipsProps<Value> = {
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
}: ChoiceChipsProps<Value>) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<Value, number>());

  const scrollToChip = useCallback((value: Value, animated: boolean) => {
    const x = Math.max(0, (chipOffsets.current.get(value) ?? 0) - SELECTED_CHIP_INSET);
    scrollViewRef.current?.scrollTo({ x, animated });
  }, []);

  function handleChipLayout(value: Value, { nativeEvent }: LayoutChangeEvent): void {
    chipOffsets.current.set(value, nativeEvent.layout.x);
    if (value === selectedValue) scrollToChip(value, false);
  }

  useEffect(() => scrollToChip(selectedValue, true), [scrollToChip, selectedValue]);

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
      {choices.map(({ value, label, testID }) => {
        const isSelected = value === selectedValue;
        return (
          <Tappable
            key={value}
            role="radio"
            aria-checked={isSelected}
            testID={testID}
            onPress={() => onSelect(value)}
            onLayout={(event) => handleChipLayout(value, event)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <ThemedText variant="label" color={isSelected ? 'primary' : 'textMuted'}>
              {label}
            </ThemedText>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gaps.page },
  content: { gap: gaps.small, paddingHorizontal: gaps.page },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: gaps.card,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selectedChip: { borderColor: palette.primary, backgroundColor: palette.infoFill },
}));
