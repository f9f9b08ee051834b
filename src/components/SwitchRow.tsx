import { View } from 'react-native';
import { defineStyles, gaps, radii } from '../theme';
import Tappable from './Tappable';
import ThemedText from './ThemedText';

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
      <View style={styles.texts}>
        <ThemedText variant="strong">{title}</ThemedText>
        {subtitle ? (
          <ThemedText variant="caption" color="textMuted">
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.large },
  texts: { flex: 1, gap: 2 },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: palette.controlBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: palette.primaryFill },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: palette.onFill },
}));
