import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Glyph from '../../components/Glyph';
import HeroCard from '../../components/HeroCard';
import ThemedText from '../../components/ThemedText';
import { defineStyles, gaps } from '../../theme';

const FEATURES = [
  { name: 'campaigns', icon: 'bullhorn-outline' },
  { name: 'products', icon: 'package-variant-closed' },
  { name: 'efficiency', icon: 'speedometer' },
  { name: 'net', icon: 'chart-bar' },
  { name: 'organic', icon: 'sprout-outline' },
] as const;

export default function ProFeatures() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <HeroCard>
      <ThemedText role="heading" variant="title" color="onFill">
        {t('paywall.pitch')}
      </ThemedText>
      {FEATURES.map(({ name, icon }) => (
        <View key={name} accessible style={styles.feature}>
          <Glyph name={icon} size={28} color="headlineAccent" />
          <View style={styles.texts}>
            <ThemedText variant="heading" color="onFill">
              {t(`paywall.features.${name}.title`)}
            </ThemedText>
            <ThemedText color="headlineMuted">{t(`paywall.features.${name}.detail`)}</ThemedText>
          </View>
        </View>
      ))}
      <ThemedText variant="caption" color="headlineMuted" style={styles.footnote}>
        {t('paywall.staysFree')}
      </ThemedText>
    </HeroCard>
  );
}

const useStyles = defineStyles((palette) => ({
  feature: { flexDirection: 'row', alignItems: 'center', gap: gaps.large },
  texts: { flex: 1, gap: 2 },
  footnote: { paddingTop: gaps.large, borderTopWidth: 1, borderColor: palette.headlineRule },
}));
