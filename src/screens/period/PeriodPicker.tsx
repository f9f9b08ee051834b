import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PERIOD_PRESETS, type Period } from '../../../core/periods';
import ChoiceChips from '../../components/ChoiceChips';
import { selectPeriod, usePeriod } from '../../hooks/usePeriod';
import CustomRangeSheet from './CustomRangeSheet';

const PERIOD_NAMES: Period['name'][] = [...PERIOD_PRESETS, 'custom'];

/** Selects the one period that the Dashboard, Analytics and Product Ad Spend share. */
export default function PeriodPicker() {
  const { t } = useTranslation();
  const period = usePeriod();
  const isFocused = useIsFocused();
  const [isCustomSheetOpen, setIsCustomSheetOpen] = useState(false);

  function handleSelect(name: Period['name']): void {
    if (name === 'custom') setIsCustomSheetOpen(true);
    else void selectPeriod({ name });
  }

  // Covered screens stay mounted, and a test id must be unique.
  const choices = PERIOD_NAMES.map((value) => ({
    value,
    label: t(`periods.names.${value}`),
    testID: isFocused ? `period-${value}` : undefined,
  }));

  return (
    <>
      <ChoiceChips
        accessibilityLabel={t('periods.label')}
        choices={choices}
        selectedValue={period.name}
        onSelect={handleSelect}
      />
      {isCustomSheetOpen && <CustomRangeSheet onClose={() => setIsCustomSheetOpen(false)} />}
    </>
  );
}
