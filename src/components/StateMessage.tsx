import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { gaps, usePalette } from '../theme';
import ActionButton from './ActionButton';
import Glyph, { type GlyphName } from './Glyph';
import ThemedText from './ThemedText';

type StateMessageProps = {
  title: string;
  message?: string;
  icon?: GlyphName;
  isLoading?: boolean;
  action?: { label: string; onPress: () => void; testID?: string };
  testID?: string;
};

/** The centred loading, empty or error state of a screen or card. */
export default function StateMessage({
  title,
  message,
  icon,
  isLoading,
  action,
  testID,
}: StateMessageProps) {
  const palette = usePalette();
  return (
    <View testID={testID} style={styles.container}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette.primary} />
      ) : (
        icon && <Glyph name={icon} size={32} color="textMuted" />
      )}
      <ThemedText variant="heading" style={styles.text}>
        {title}
      </ThemedText>
      {message ? (
        <ThemedText color="textMuted" style={styles.text}>
          {message}
        </ThemedText>
      ) : null}
      {action && <ActionButton appearance="outlined" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: gaps.medium, padding: gaps.section },
  text: { textAlign: 'center' },
});
