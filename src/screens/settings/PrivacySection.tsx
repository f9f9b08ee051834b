import { useTranslation } from 'react-i18next';
import SectionHeading from '../../components/SectionHeading';
import SurfaceCard from '../../components/SurfaceCard';
import SwitchRow from '../../components/SwitchRow';
import { setPrivacyMode, usePrivacyStore } from '../../stores/privacyStore';

export default function PrivacySection() {
  const { t } = useTranslation();
  const isPrivacyMode = usePrivacyStore((state) => state.isPrivacyMode);
  return (
    <>
      <SectionHeading title={t('products.privacy.section')} />
      <SurfaceCard>
        <SwitchRow
          title={t('products.privacy.title')}
          subtitle={t('products.privacy.detail')}
          value={isPrivacyMode}
          onChange={setPrivacyMode}
          testID="privacy-toggle"
        />
      </SurfaceCard>
    </>
  );
}
