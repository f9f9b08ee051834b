import ThemedText from '../../components/ThemedText';

/** A warning says what a figure lacks. Any other note explains it. */
export default function CardNote({ text, isWarning }: { text: string; isWarning?: boolean }) {
  return (
    <ThemedText variant="caption" color={isWarning ? 'warning' : 'textMuted'}>
      {text}
    </ThemedText>
  );
}
