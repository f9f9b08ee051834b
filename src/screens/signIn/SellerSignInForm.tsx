import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  findMarketplaceByCountry,
  getMarketplace,
  type Marketplace,
} from '../../../core/marketplaces';
import Glyph from '../../components/Glyph';
import ThemedText from '../../components/ThemedText';
import { getChannels } from '../../stores/accountsStore';
import { gaps } from '../../theme';
import CountryPicker from './CountryPicker';
import SignInButton from './SignInButton';
import SignInNotice from './SignInNotice';

const US_MARKETPLACE_ID = 'ATVPDKIKX0DER';
const FALLBACK_COUNTRIES = ['US', 'GB', 'JP', 'AU'];

/** The phone's own country, or else a large marketplace that is not connected yet. */
function suggestMarketplace(): Marketplace {
  const connectedMarketplaces = getChannels().map(({ marketplace }) => marketplace);
  const suggestion = [getLocales()[0].regionCode ?? '', ...FALLBACK_COUNTRIES]
    .map(findMarketplaceByCountry)
    .find((marketplace) => marketplace && !connectedMarketplaces.includes(marketplace));
  return suggestion ?? getMarketplace(US_MARKETPLACE_ID);
}

export default function SellerSignInForm() {
  const { t } = useTranslation();
  const [marketplace, setMarketplace] = useState(suggestMarketplace);
  return (
    <>
      <SignInNotice />
      <CountryPicker selected={marketplace} onSelect={setMarketplace} />
      <SignInButton
        request={{ kind: 'newAccount', marketplaceId: marketplace.id }}
        label={t('signIn.connectSeller')}
        testID="connect-seller"
      />
      <View style={styles.promise}>
        <Glyph name="shield-lock-outline" color="accent" />
        <ThemedText variant="label" style={styles.promiseText}>
          {t('signIn.passwordPromise')}
        </ThemedText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  promise: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.medium,
  },
  promiseText: { flexShrink: 1 },
});
