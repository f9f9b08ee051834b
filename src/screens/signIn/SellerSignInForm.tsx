import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  findMarketplaceByCountry,
  getMarketplace,
  type Marketplace,
} from '../../../core/marketplaces';
import ActionButton from '../../components/ActionButton';
import InlineBanner from '../../components/InlineBanner';
import { describeError } from '../../i18n/names';
import { useStackNavigation } from '../../navigation';
import { connectSeller } from '../../services/session/connectSeller';
import CountryPicker from './CountryPicker';

const US_MARKETPLACE_ID = 'ATVPDKIKX0DER';

function getPhoneMarketplace(): Marketplace {
  return (
    findMarketplaceByCountry(getLocales()[0].regionCode ?? '') ?? getMarketplace(US_MARKETPLACE_ID)
  );
}

export default function SellerSignInForm() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [marketplace, setMarketplace] = useState(getPhoneMarketplace);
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
    <>
      {errorMessage && <InlineBanner tone="error" message={errorMessage} testID="sign-in-error" />}
      <CountryPicker selected={marketplace} onSelect={setMarketplace} />
      <ActionButton
        label={t('signIn.connectSeller')}
        isBusy={signIn.isPending}
        onPress={() => signIn.mutate(marketplace.id)}
        testID="connect-seller"
      />
    </>
  );
}
