import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import SectionHeading from '../../components/SectionHeading';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';

export default function AboutSection() {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <>
      <SectionHeading title={t('settings.about')} />
      <SurfaceCard>
        <ThemedText variant="strong">{t('signIn.disclaimer')}</ThemedText>
        <ThemedText color="textMuted">{t('settings.dataPromise')}</ThemedText>
        <ThemedText color="textMuted">{t('settings.revokeHint')}</ThemedText>
        {version ? (
          <ThemedText variant="caption" color="textMuted">
            {t('settings.version', { version })}
          </ThemedText>
        ) : null}
      </SurfaceCard>
    </>
  );
}
