import { StyleSheet } from 'react-native';
import { gaps } from '../theme';
import ThemedText from './ThemedText';

export default function SectionHeading({ title }: { title: string }) {
  return (
    <ThemedText role="heading" variant="overline" color="textMuted" style={styles.heading}>
      {title}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: gaps.small, letterSpacing: 0.4 } });
