import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ACCOUNT_COUNT } from '../../../core/contracts/session';
import InlineBanner from '../../components/InlineBanner';
import { startSignIn } from '../../services/session/signInFlow';
import { findAccount } from '../../stores/accountsStore';
import {
  clearSignInOutcome,
  getRequestSellerId,
  useSignInStore,
  type SignInOutcome,
} from '../../stores/signInStore';
import PrivateRetry from './PrivateRetry';

/** A plain retry would reuse the login that the browser remembers. */
const WRONG_LOGIN_OUTCOMES: SignInOutcome[] = [
  'different_seller',
  'no_marketplace',
  'no_ads_profile',
];

type SignInNoticeProps = {
  /** Limits the notice to sign-ins of this account. */
  sellerId?: string;
  /** For a screen that has no button of its own to repeat the sign-in. */
  offersRetry?: boolean;
};

/** How the last sign-in ended. It stays until the seller dismisses it, retries or leaves. */
export default function SignInNotice({ sellerId, offersRetry }: SignInNoticeProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { request, outcome } = useSignInStore();
  const requestSellerId = getRequestSellerId(request);

  useEffect(() => (isFocused ? clearSignInOutcome : undefined), [isFocused]);

  if (!isFocused || !request || !outcome || (sellerId && sellerId !== requestSellerId)) return null;

  const message = t(`signIn.outcomes.${outcome}`, {
    storeName: findAccount(requestSellerId ?? '')?.storeName ?? requestSellerId,
    maxAccountCount: MAX_ACCOUNT_COUNT,
  });
  if (outcome === 'reconnected') {
    return <InlineBanner tone="success" message={message} onDismiss={clearSignInOutcome} />;
  }

  const isWrongLogin = WRONG_LOGIN_OUTCOMES.includes(outcome);
  const retry = { label: t('common.retry'), onPress: () => startSignIn(request) };
  return (
    <>
      <InlineBanner
        tone="error"
        message={message}
        action={offersRetry && !isWrongLogin ? retry : undefined}
        onDismiss={offersRetry ? clearSignInOutcome : undefined}
        testID="sign-in-error"
      />
      {isWrongLogin && <PrivateRetry request={request} />}
    </>
  );
}
