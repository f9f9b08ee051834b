import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { defineStyles, gaps, radii } from '../theme';
import Glyph, { type GlyphName } from './Glyph';
import Tappable from './Tappable';
import ThemedText from './ThemedText';

// Leaves part of the previous chip in view, which shows that the row scrolls.
const SELECTED_CHIP_INSET = 96;

export type Choice<Value> = { value: Value; label: string; icon?: GlyphName; testID?: string };

type ChoiceChipsProps<Value> = {
  accessibilityLabel: string;
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** `underline` is for a row of views that stands above a row of chips. */
  appearance?: 'chips' | 'underline';
};

/** A single-choice row that scrolls sideways, through the padding of its page. */
export default function ChoiceChips<Value extends string>({
  accessibilityLabel,
  choices,
  selectedValue,
  onSelect,
  appearance = 'chips',
}: ChoiceChipsProps<Value>) {
  const styles = useStyles();
  const isUnderline = appearance === 'underline';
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
      style={[styles.row, isUnderline && styles.underlineRow]}
      contentContainerStyle={isUnderline ? styles.underlineContent : styles.content}
    >
      {choices.map(({ value, label, icon, testID }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Tappable
            key={value}
            role="radio"
            aria-checked={isSelected}
            testID={testID}
            onPress={() => onSelect(value)}
            onLayout={(event) => handleChipLayout(value, event)}
            style={
              isUnderline
                ? [styles.choice, styles.underline, isSelected && styles.selectedUnderline]
                : [styles.choice, styles.chip, isSelected && styles.selectedChip]
            }
          >
            {icon && <Glyph name={icon} size={14} color={color} />}
            <ThemedText variant={isUnderline ? 'strong' : 'label'} color={color}>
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
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.tight,
    paddingHorizontal: gaps.medium,
  },
  chip: {
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selectedChip: { borderColor: palette.primary, backgroundColor: palette.infoFill },
  underlineRow: {
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  underlineContent: { gap: gaps.tight, paddingHorizontal: gaps.small },
  underline: { borderBottomWidth: 3, borderColor: 'transparent' },
  selectedUnderline: { borderColor: palette.primary },
}));
