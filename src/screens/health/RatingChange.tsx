import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Glyph from '../../components/Glyph';
import ThemedText from '../../components/ThemedText';
import { formatCount } from '../../i18n/figures';

export default function RatingChange({ change }: { change: number | null }) {
  const { t } = useTranslation();
  if (!change) return null;
  const direction = change > 0 ? 'up' : 'down';
  const color = change > 0 ? 'success' : 'error';
  return (
    <View style={styles.row}>
      <Glyph name={`arrow-${direction}`} size={16} color={color} />
      <ThemedText variant="label" color={color}>
        {t(`health.${direction}`, { amount: formatCount(Math.abs(change)) })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 2 } });
