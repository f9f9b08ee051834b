import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet } from 'react-native';
import { setAlertEnabled } from '../../../core/alertSettings';
import ActionButton from '../../components/ActionButton';
import Glyph from '../../components/Glyph';
import GlyphButton from '../../components/GlyphButton';
import InlineBanner from '../../components/InlineBanner';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import { useSaveAlertSettings } from '../../hooks/useSaveAlertSettings';
import { describeError } from '../../i18n/names';
import { getDeviceServices } from '../../services/deviceServices';
import { useAlertSettingsStore } from '../../stores/alertSettingsStore';
import { gaps } from '../../theme';
import PermissionBanner from '../alerts/PermissionBanner';

/** Offers sale alerts until the seller turns them on or dismisses it. */
export default function SaleAlertOffer() {
  const { t } = useTranslation();
  const isDismissed = useAlertSettingsStore((state) => state.isOfferDismissed);
  const { mutate: saveSettings, isPending, isSuccess, error } = useSaveAlertSettings();
  if (isSuccess) return <PermissionBanner />;
  if (isDismissed || !getDeviceServices().push) return null;

  return (
    <>
      <SurfaceCard testID="sale-alert-offer" style={styles.card}>
        <Glyph name="bell-ring-outline" />
        <ThemedText variant="label" style={styles.message}>
          {t('alerts.offer.message')}
        </ThemedText>
        <ActionButton
          appearance="plain"
          label={t('alerts.offer.accept')}
          accessibilityLabel={t('alerts.offer.acceptLabel')}
          isBusy={isPending}
          onPress={() => saveSettings((settings) => setAlertEnabled(settings, 'sale', true))}
          testID="accept-sale-alerts"
        />
        <GlyphButton
          icon="close"
          color="textMuted"
          label={t('common.dismiss')}
          onPress={() => useAlertSettingsStore.setState({ isOfferDismissed: true })}
          testID="dismiss-sale-alerts"
        />
      </SurfaceCard>
      {error && (
        <InlineBanner
          tone="error"
          message={t('alerts.saveFailed', { reason: describeError(error) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: 0,
    paddingVertical: gaps.tight,
    paddingRight: gaps.tight,
  },
  message: {
    flexGrow: 1,
    flexBasis: 110 * PixelRatio.getFontScale(),
    paddingHorizontal: gaps.medium,
  },
});
