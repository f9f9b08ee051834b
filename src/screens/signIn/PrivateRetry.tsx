import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import ThemedText from '../../components/ThemedText';
import type { SignInRequest } from '../../stores/signInStore';
import SignInButton from './SignInButton';

export default function PrivateRetry({ request }: { request: SignInRequest }) {
  const { t } = useTranslation();
  return (
    <>
      <SignInButton
        isPrivate
        request={request}
        appearance="outlined"
        icon="incognito"
        label={t('signIn.retryPrivately')}
        testID="retry-private"
      />
      {/* expo-web-browser has private sessions on iOS only. */}
      {Platform.OS === 'android' && (
        <ThemedText variant="caption" color="textMuted">
          {t('signIn.androidPrivateHint')}
        </ThemedText>
      )}
    </>
  );
}
