import { View } from 'react-native';
import { defineStyles, gaps, radii } from '../theme';
import type { SingleChoiceProps } from './ChoiceChips';
import Tappable from './Tappable';
import ThemedText from './ThemedText';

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
      {choices.map(({ value, label }) => (
        <Tappable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          style={[styles.segment, value === selectedValue && styles.selectedSegment]}
        >
          <ThemedText variant="label" color={value === selectedValue ? 'primary' : 'textMuted'}>
            {label}
          </ThemedText>
        </Tappable>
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
