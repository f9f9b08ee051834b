import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTrailingRange, type DayRange } from '../../../core/days';
import { validateCustomRange, type CustomRangeError } from '../../../core/periods';
import ActionButton from '../../components/ActionButton';
import InlineBanner from '../../components/InlineBanner';
import ModalSheet from '../../components/ModalSheet';
import ThemedText from '../../components/ThemedText';
import { useAvailableRange } from '../../hooks/useAvailableRange';
import { selectPeriod, usePeriod } from '../../hooks/usePeriod';
import { formatDay } from '../../i18n/dates';
import { getDeviceServices } from '../../services/deviceServices';
import { gaps } from '../../theme';

const DEFAULT_DAY_COUNT = 30;
const RANGE_BOUNDS = ['start', 'end'] as const;

export default function CustomRangeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { DateField } = getDeviceServices();
  const period = usePeriod();
  const availableRange = useAvailableRange();
  const [editedBounds, setEditedBounds] = useState<Partial<DayRange>>({});
  const [rangeError, setRangeError] = useState<CustomRangeError | null>(null);
  if (!availableRange) return null;

  const initialRange =
    period.name === 'custom'
      ? period.range
      : getTrailingRange(availableRange.end, DEFAULT_DAY_COUNT);
  const range = { ...initialRange, ...editedBounds };
  const availableDates = {
    start: formatDay(availableRange.start),
    end: formatDay(availableRange.end),
  };

  const handleApply = () => {
    const error = validateCustomRange(range, availableRange);
    setRangeError(error);
    if (error) return;
    void selectPeriod({ name: 'custom', range });
    onClose();
  };

  return (
    <ModalSheet
      title={t('periods.customTitle')}
      onClose={onClose}
      footer={
        <ActionButton label={t('periods.apply')} onPress={handleApply} testID="apply-range" />
      }
    >
      <ThemedText color="textMuted">{t('periods.available', availableDates)}</ThemedText>
      {RANGE_BOUNDS.map((bound) => (
        <View key={bound} style={styles.field}>
          <ThemedText variant="label" color="textMuted">
            {t(`periods.${bound}`)}
          </ThemedText>
          <DateField
            label={t(`periods.${bound}`)}
            value={range[bound]}
            testID={`range-${bound}`}
            onChange={(day) => {
              setEditedBounds({ ...editedBounds, [bound]: day });
              setRangeError(null);
            }}
          />
        </View>
      ))}
      {rangeError && (
        <InlineBanner
          tone="error"
          message={t(`periods.rangeErrors.${rangeError}`, availableDates)}
          testID="range-error"
        />
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ field: { gap: gaps.tight } });
