import { ScrollView } from 'react-native';
import { defineStyles, gaps, radii } from '../theme';
import ChoiceButtons, { type SingleChoiceProps } from './ChoiceButtons';
import { useChoiceScroll } from './useChoiceScroll';

/** A single-choice row that scrolls sideways, through the padding of its page. */
export default function ChoiceChips<Value extends string>({
  accessibilityLabel,
  ...choiceProps
}: SingleChoiceProps<Value>) {
  const styles = useStyles();
  const { scrollViewRef, handleChoiceLayout } = useChoiceScroll(choiceProps.selectedValue);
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
      <ChoiceButtons
        {...choiceProps}
        onChoiceLayout={handleChoiceLayout}
        style={styles.chip}
        selectedStyle={styles.selectedChip}
      />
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
