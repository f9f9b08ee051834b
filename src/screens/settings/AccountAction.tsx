import { ActivityIndicator } from 'react-native';
import Glyph, { type GlyphName } from '../../components/Glyph';
import Tappable from '../../components/Tappable';
import ThemedText from '../../components/ThemedText';
import { defineStyles, gaps, usePalette } from '../../theme';

type AccountActionProps = {
  icon: GlyphName;
  label: string;
  hint?: string;
  color?: 'primary' | 'error';
  isBusy?: boolean;
  onPress: () => void;
};

export default function AccountAction({
  icon,
  label,
  hint,
  color = 'primary',
  isBusy,
  onPress,
}: AccountActionProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Tappable disabled={isBusy} aria-busy={isBusy} onPress={() => onPress()} style={styles.row}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        <Glyph name={icon} color={color} />
      )}
      <ThemedText variant="strong" color={color} style={styles.label}>
        {label}
      </ThemedText>
      {hint ? (
        <ThemedText variant="caption" color="textMuted" style={styles.hint}>
          {hint}
        </ThemedText>
      ) : null}
    </Tappable>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.medium,
    paddingVertical: gaps.large,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  hint: { flexShrink: 1, textAlign: 'right' },
}));
