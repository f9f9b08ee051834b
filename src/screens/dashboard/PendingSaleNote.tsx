import { useTranslation } from 'react-i18next';
import ThemedText from '../../components/ThemedText';
import { usePendingSaleCount } from '../../hooks/usePendingSaleCount';

/** Amazon's totals can lag its orders, so a sale can ring before the headline counts it. */
export default function PendingSaleNote() {
  const { t } = useTranslation();
  const count = usePendingSaleCount();
  if (count === 0) return null;
  return (
    <ThemedText variant="label" color="headlineWarning" testID="pending-sale-note">
      {t('alerts.pendingSales', { count })}
    </ThemedText>
  );
}
