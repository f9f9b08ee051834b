import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  MARKETPLACES,
  findMarketplaceByCountry,
  getMarketplace,
  type Marketplace,
} from '../../core/marketplaces';
import ActionButton from '../components/ActionButton';
import BellMark from '../components/BellMark';
import InlineBanner from '../components/InlineBanner';
import LinkCard from '../components/LinkCard';
import ModalSheet from '../components/ModalSheet';
import ScrollPage from '../components/ScrollPage';
import ThemedText from '../components/ThemedText';
import { describeError, getCountryName } from '../i18n/names';
import type { ScreenProps } from '../navigation';
import { connectSeller } from '../services/session/connectSeller';
import { gaps } from '../theme';

const US_MARKETPLACE_ID = 'ATVPDKIKX0DER';

function getPhoneMarketplace(): Marketplace {
  return (
    findMarketplaceByCountry(getLocales()[0].regionCode ?? '') ?? getMarketplace(US_MARKETPLACE_ID)
  );
}

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const [marketplace, setMarketplace] = useState(getPhoneMarketplace);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const signIn = useMutation({
    mutationFn: connectSeller,
    onSuccess: (result) => {
      if ('sellerId' in result)
        navigation.reset({ routes: [{ name: 'ConnectAds', params: result }] });
    },
  });
  const refusal =
    signIn.data && 'error' in signIn.data ? t(`signIn.errors.${signIn.data.error}`) : null;
  const errorMessage = signIn.error ? describeError(signIn.error) : refusal;

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollPage>
        <View style={styles.introduction}>
          <BellMark size={72} />
          <ThemedText role="heading" variant="amount">
            {t('common.appName')}
          </ThemedText>
          <ThemedText variant="heading">{t('signIn.tagline')}</ThemedText>
          <ThemedText color="textMuted">{t('signIn.passwordPromise')}</ThemedText>
        </View>
        {errorMessage && (
          <InlineBanner tone="error" message={errorMessage} testID="sign-in-error" />
        )}
        <LinkCard
          icon="earth"
          title={getCountryName(marketplace.countryCode)}
          subtitle={t('signIn.countryLabel')}
          onPress={() => setIsPickerOpen(true)}
          testID="country-picker"
        />
        <ActionButton
          label={t('signIn.connectSeller')}
          isBusy={signIn.isPending}
          onPress={() => signIn.mutate(marketplace.id)}
          testID="connect-seller"
        />
        <ThemedText variant="caption" color="textMuted">
          {t('signIn.disclaimer')}
        </ThemedText>
      </ScrollPage>
      {isPickerOpen && (
        <ModalSheet title={t('signIn.countryLabel')} onClose={() => setIsPickerOpen(false)}>
          {MARKETPLACES.map((choice) => (
            <ActionButton
              key={choice.id}
              appearance="plain"
              label={getCountryName(choice.countryCode)}
              testID={`country-${choice.countryCode}`}
              onPress={() => {
                setMarketplace(choice);
                setIsPickerOpen(false);
              }}
            />
          ))}
        </ModalSheet>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: gaps.large },
});
