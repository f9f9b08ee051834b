import { View } from 'react-native';
import { defineStyles, gaps, radii } from '../theme';
import ChoiceButtons, { type SingleChoiceProps } from './ChoiceButtons';

/** Two or three joined choices that share the width of their row. */
export default function SegmentedToggle<Value extends string>({
  accessibilityLabel,
  ...choiceProps
}: SingleChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      <ChoiceButtons
        {...choiceProps}
        style={styles.segment}
        selectedStyle={styles.selectedSegment}
      />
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
