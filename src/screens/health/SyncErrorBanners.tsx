import { getErrorCode } from '../../../core/errors';
import InlineBanner from '../../components/InlineBanner';
import { describeSyncError } from '../../i18n/names';
import ReconnectBanners from '../dashboard/ReconnectBanners';

/** Says why the stored figures beneath it are not being updated. */
export default function SyncErrorBanners({ error }: { error: Error | null }) {
  const errorCode = error && getErrorCode(error);
  return (
    <>
      <ReconnectBanners />
      {errorCode && errorCode !== 'auth_revoked' && (
        <InlineBanner tone="warning" message={describeSyncError(errorCode)} testID="sync-error" />
      )}
    </>
  );
}
