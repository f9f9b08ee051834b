import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import IconParagraph from '../components/IconParagraph';
import InlineBanner from '../components/InlineBanner';
import ScrollPage from '../components/ScrollPage';
import SurfaceCard from '../components/SurfaceCard';
import ThemedText from '../components/ThemedText';
import { runSessionMaintenance } from '../services/session/maintainSession';
import { useSignInStore } from '../stores/signInStore';
import { gaps } from '../theme';
import SellerSignInForm from './signIn/SellerSignInForm';
import WelcomeHero from './signIn/WelcomeHero';

const BENEFITS = [
  ['sales', 'chart-bar'],
  ['alerts', 'bell-ring-outline'],
  ['privacy', 'cellphone-lock'],
] as const;

// On a shorter screen the benefits would push the main action out of view, so they follow it.
const MIN_HEIGHT_FOR_BENEFITS_FIRST = 740;

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const recovery = useSignInStore((state) => state.recovery);
  const areBenefitsFirst = height / fontScale >= MIN_HEIGHT_FOR_BENEFITS_FIRST;

  const benefits = (
    <SurfaceCard style={styles.benefits}>
      {BENEFITS.map(([name, icon]) => (
        <IconParagraph
          key={name}
          icon={icon}
          title={t(`signIn.benefits.${name}.title`)}
          detail={t(`signIn.benefits.${name}.detail`)}
        />
      ))}
    </SurfaceCard>
  );
  const retry = { label: t('common.retry'), onPress: runSessionMaintenance };

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollPage>
        <WelcomeHero />
        {areBenefitsFirst && benefits}
        {recovery && (
          <InlineBanner
            tone={recovery === 'failed' ? 'warning' : 'info'}
            message={t(`signIn.recovery.${recovery}`)}
            action={recovery === 'failed' ? retry : undefined}
            testID="banner-recovery"
          />
        )}
        <SellerSignInForm />
        <ThemedText variant="caption" color="textMuted" style={styles.disclaimer}>
          {t('signIn.disclaimer')}
        </ThemedText>
        {!areBenefitsFirst && benefits}
      </ScrollPage>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  benefits: { gap: gaps.card },
  disclaimer: { paddingHorizontal: gaps.section, textAlign: 'center' },
});
