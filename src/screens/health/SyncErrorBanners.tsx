import { getErrorCode } from '../../../core/errors';
import InlineBanner from '../../components/InlineBanner';
import { describeError } from '../../i18n/names';
import ReconnectBanners from '../dashboard/ReconnectBanners';

/** Says why the stored figures beneath it are not being updated. */
export default function SyncErrorBanners({ error }: { error: Error | null }) {
  return (
    <>
      <ReconnectBanners />
      {error && getErrorCode(error) !== 'auth_revoked' && (
        <InlineBanner tone="warning" message={describeError(error)} testID="sync-error" />
      )}
    </>
  );
}
