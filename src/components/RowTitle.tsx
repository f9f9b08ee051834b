import { StyleSheet, View } from 'react-native';
import ThemedText from './ThemedText';

type RowTitleProps = { title: string; subtitle?: string; variant?: 'heading' | 'strong' };

/** A title over its subtitle, which take the free width of a row. */
export default function RowTitle({ title, subtitle, variant = 'strong' }: RowTitleProps) {
  return (
    <View style={styles.texts}>
      <ThemedText variant={variant}>{title}</ThemedText>
      {subtitle ? (
        <ThemedText variant="caption" color="textMuted">
          {subtitle}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: 2 } });
