import { View } from 'react-native';
import { defineStyles, gaps } from '../../theme';
import PeriodPicker from './PeriodPicker';

/** The period picker, fixed above a list. */
export default function PeriodBar() {
  return (
    <View style={useStyles().bar}>
      <PeriodPicker />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    paddingHorizontal: gaps.page,
    paddingVertical: gaps.small,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
}));
