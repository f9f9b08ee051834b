import { useTranslation } from 'react-i18next';
import InlineBanner from '../../components/InlineBanner';
import { retryUnsavedStores, useHasUnsavedStores } from '../../stores/unsavedStores';

export default function UnsavedSettingsBanner() {
  const { t } = useTranslation();
  if (!useHasUnsavedStores()) return null;
  return (
    <InlineBanner
      tone="warning"
      message={t('dashboard.unsavedSettings')}
      action={{ label: t('common.retry'), onPress: retryUnsavedStores }}
      testID="banner-unsaved"
    />
  );
}
