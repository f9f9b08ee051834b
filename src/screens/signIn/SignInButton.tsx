import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import type { BrowserOptions } from '../../services/session/consentPage';
import { startSignIn } from '../../services/session/signInFlow';
import { useSignInPhase, type SignInRequest } from '../../stores/signInStore';

type SignInButtonProps = BrowserOptions &
  Pick<ComponentProps<typeof ActionButton>, 'label' | 'appearance' | 'icon' | 'testID'> & {
    request: SignInRequest;
  };

/** Opens Amazon's page, and shows the progress of that sign-in. */
export default function SignInButton({
  request,
  isPrivate,
  label,
  ...buttonProps
}: SignInButtonProps) {
  const { t } = useTranslation();
  const phase = useSignInPhase(request);
  return (
    <ActionButton
      {...buttonProps}
      label={phase === 'idle' ? label : t(`signIn.phases.${phase}`)}
      isBusy={phase !== 'idle'}
      onPress={() => startSignIn(request, { isPrivate })}
    />
  );
}
