import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, defineStyles, gaps, radii, usePalette } from '../theme';
import ThemedText from './ThemedText';

type LabeledInputProps = Omit<TextInputProps, 'style'> & { label: string; errorMessage?: string };

export default function LabeledInput({ label, errorMessage, ...inputProps }: LabeledInputProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <ThemedText variant="label" color="textMuted">
        {label}
      </ThemedText>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.textMuted}
        {...inputProps}
        style={[styles.input, errorMessage ? styles.invalidInput : null]}
      />
      {errorMessage ? (
        <ThemedText role="alert" aria-live="polite" variant="label" color="error">
          {errorMessage}
        </ThemedText>
      ) : null}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  field: { gap: gaps.tight },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: gaps.large,
    paddingVertical: gaps.medium,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.card,
    color: palette.text,
    fontSize: 16,
  },
  invalidInput: { borderColor: palette.error },
}));
