import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import ScrollPage from '../components/ScrollPage';
import ThemedText from '../components/ThemedText';
import SellerSignInForm from './signIn/SellerSignInForm';
import WelcomeHero from './signIn/WelcomeHero';

export default function WelcomeScreen() {
  const { t } = useTranslation();
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollPage>
        <WelcomeHero />
        <SellerSignInForm />
        <ThemedText color="textMuted">{t('signIn.passwordPromise')}</ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {t('signIn.disclaimer')}
        </ThemedText>
      </ScrollPage>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
