import { View } from 'react-native';
import { defineStyles, gaps, radii } from '../theme';
import RowTitle from './RowTitle';
import Tappable from './Tappable';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
};

/** The whole row is the switch: the platform's own control is smaller than a thumb. */
export default function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  disabled,
  testID,
}: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      testID={testID}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowTitle title={title} subtitle={subtitle} />
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.large },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: palette.controlBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: palette.primaryFill },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: palette.onFill },
}));
