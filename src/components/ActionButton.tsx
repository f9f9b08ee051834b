import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles, gaps, radii, usePalette } from '../theme';
import Glyph, { type GlyphName } from './Glyph';
import Tappable from './Tappable';
import ThemedText from './ThemedText';

const LABEL_COLORS = {
  filled: 'onFill',
  outlined: 'primary',
  destructive: 'error',
  plain: 'primary',
} as const;

type ActionButtonProps = {
  label: string;
  onPress: () => void;
  appearance?: keyof typeof LABEL_COLORS;
  icon?: GlyphName;
  isBusy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export default function ActionButton({
  label,
  onPress,
  appearance = 'filled',
  icon,
  isBusy,
  disabled,
  accessibilityLabel,
  style,
  testID,
}: ActionButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const color = LABEL_COLORS[appearance];
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      testID={testID}
      style={[styles.button, styles[appearance], style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Glyph name={icon} color={color} />
      )}
      <ThemedText
        variant={appearance === 'filled' ? 'action' : 'strong'}
        color={color}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Tappable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.small,
    paddingHorizontal: gaps.card,
    paddingVertical: gaps.medium,
    borderRadius: radii.control,
  },
  filled: {
    backgroundColor: palette.primaryFill,
    borderRadius: radii.card,
    paddingVertical: gaps.card,
  },
  outlined: { borderWidth: 1, borderColor: palette.primary },
  destructive: { borderWidth: 1, borderColor: palette.error },
  plain: { paddingHorizontal: gaps.small },
  label: { flexShrink: 1, textAlign: 'center' },
}));
