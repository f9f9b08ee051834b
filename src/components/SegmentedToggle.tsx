import { View } from 'react-native';
import { defineStyles, gaps, radii } from '../theme';
import ChoiceButton, { type SingleChoiceProps } from './ChoiceButton';

/** Two or three joined choices that share the width of their row. */
export default function SegmentedToggle<Value extends string>({
  accessibilityLabel,
  choices,
  selectedValue,
  onSelect,
}: SingleChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {choices.map((choice) => (
        <ChoiceButton
          key={choice.value}
          choice={choice}
          isSelected={choice.value === selectedValue}
          onPress={() => onSelect(choice.value)}
          style={styles.segment}
          selectedStyle={styles.selectedSegment}
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexGrow: 1,
    borderRadius: radii.row,
    backgroundColor: palette.border,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: gaps.small,
    borderRadius: radii.row,
    borderWidth: 3,
    borderColor: palette.border,
  },
  selectedSegment: { backgroundColor: palette.card },
}));
