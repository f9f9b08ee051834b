import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { removeTypedSign, resolveDirection, type BidDirection } from '../../../core/bidInput';
import LabeledInput from '../../components/LabeledInput';
import SegmentedToggle from '../../components/SegmentedToggle';
import ThemedText from '../../components/ThemedText';
import {
  describeBidInputError,
  formatFieldLimits,
  parseBidField,
  type BidField,
  type BidForm,
} from './bidForm';
import { formatCampaignCount } from './campaignText';

const DIRECTIONS = ['increase', 'decrease'] as const;

type BidFieldsProps = {
  form: BidForm;
  field: BidField;
  campaignCount: number;
  onSubmit: () => void;
};

export default function BidFields({ form, field, campaignCount, onSubmit }: BidFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const { field: input, fieldState } = useController({
    control,
    name: field.type,
    rules: {
      validate(_text, values) {
        const result = parseBidField(field, values);
        return 'error' in result ? describeBidInputError(result.error, field) : true;
      },
    },
  });
  const { value: text, onChange, onBlur } = input;
  const direction = resolveDirection(text, useWatch({ control, name: 'direction' }));
  const limits = formatFieldLimits(field);
  const isPercent = field.type === 'scaleBid';

  function handleDirectionSelect(newDirection: BidDirection): void {
    form.setValue('direction', newDirection);
    onChange(removeTypedSign(text));
  }

  return (
    <>
      {isPercent && (
        <SegmentedToggle
          accessibilityLabel={t('campaigns.form.direction')}
          choices={DIRECTIONS.map((value) => ({
            value,
            label: t(`campaigns.form.directions.${value}`),
          }))}
          selectedValue={direction}
          onSelect={handleDirectionSelect}
        />
      )}
      <LabeledInput
        autoFocus
        label={
          isPercent
            ? t(`campaigns.form.percentLabels.${direction}`)
            : t('campaigns.form.amountLabel', { currency: field.currency })
        }
        inputMode="decimal"
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={() => onSubmit()}
        errorMessage={fieldState.error?.message}
        testID="bid-input"
      />
      {limits && !fieldState.error && (
        <ThemedText variant="caption" color="textMuted">
          {t('campaigns.form.limits', limits)}
        </ThemedText>
      )}
      <ThemedText color="textMuted">
        {t(`campaigns.form.${isPercent ? 'percentHint' : 'amountHint'}`, {
          campaigns: formatCampaignCount(campaignCount),
        })}
      </ThemedText>
    </>
  );
}
