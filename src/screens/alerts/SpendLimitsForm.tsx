import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Channel } from '../../../core/channels';
import { convertToMajor, getFractionDigits } from '../../../core/money';
import { parseTypedAmount } from '../../../core/typedNumber';
import ActionButton from '../../components/ActionButton';
import InlineBanner from '../../components/InlineBanner';
import LabeledInput from '../../components/LabeledInput';
import { useSaveAlertSettings } from '../../hooks/useSaveAlertSettings';
import { getLocaleTag } from '../../i18n/figures';
import { describeError, getChannelName } from '../../i18n/names';
import { useAlertSettingsStore } from '../../stores/alertSettingsStore';
import { gaps } from '../../theme';
import ConnectAdsBanners from '../ads/ConnectAdsBanners';
import UnsavedLimitsSheet from './UnsavedLimitsSheet';

/** Typed text by channel key. An empty text means no limit. */
type LimitTexts = Record<string, string>;

function formatLimits(channels: Channel[], limitsMinor: Record<string, number>): LimitTexts {
  const decimalSeparator = (0.5).toLocaleString(getLocaleTag()).includes(',') ? ',' : '.';
  const entries = channels.map(({ key, marketplace: { currency } }) => {
    const limitMinor = limitsMinor[key];
    const text = limitMinor
      ? convertToMajor(limitMinor, currency).toFixed(getFractionDigits(currency))
      : '';
    return [key, text.replace('.', decimalSeparator)];
  });
  return Object.fromEntries(entries);
}

function parseLimits(channels: Channel[], texts: LimitTexts): Record<string, number> {
  const entries = channels.flatMap(({ key, marketplace }) => {
    const result = parseTypedAmount(texts[key] ?? '', marketplace.currency);
    return 'error' in result ? [] : [[key, result.amountMinor]];
  });
  return Object.fromEntries(entries);
}

export default function SpendLimitsForm({ channels }: { channels: Channel[] }) {
  const { t } = useTranslation();
  const spend = useAlertSettingsStore((state) => state.settings.spend);
  const { mutate: saveSettings, isPending, isSuccess, error } = useSaveAlertSettings();
  const {
    control,
    handleSubmit,
    reset,
    formState: { isDirty, errors },
  } = useForm<LimitTexts>({
    defaultValues: formatLimits(channels, spend.limitsMinor),
  });

  function validateLimit(text: string, { marketplace }: Channel): string | true {
    const result = parseTypedAmount(text, marketplace.currency);
    return 'error' in result && result.error !== 'empty'
      ? t(`common.numberErrors.${result.error}`)
      : true;
  }

  function saveLimits(texts: LimitTexts): void {
    Keyboard.dismiss();
    const limitsMinor = parseLimits(channels, texts);
    saveSettings((settings) => ({ ...settings, spend: { ...settings.spend, limitsMinor } }), {
      // Text typed during the save is kept.
      onSuccess: () => reset(texts, { keepValues: true }),
    });
  }

  return (
    <View style={styles.form}>
      <ConnectAdsBanners />
      {spend.isEnabled && Object.keys(spend.limitsMinor).length === 0 && (
        <InlineBanner tone="info" message={t('alerts.spend.needsLimit')} />
      )}
      {channels.map((channel) => (
        <Controller
          key={channel.key}
          control={control}
          name={channel.key}
          defaultValue=""
          rules={{ validate: (text) => validateLimit(text, channel) }}
          render={({ field, fieldState }) => (
            <LabeledInput
              label={t('alerts.spend.limitLabel', {
                name: getChannelName(channel),
                currency: channel.marketplace.currency,
              })}
              placeholder={t('alerts.spend.noLimit')}
              inputMode="decimal"
              value={field.value}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              errorMessage={fieldState.error?.message}
              testID={`spend-limit-${channel.marketplace.countryCode}`}
            />
          )}
        />
      ))}
      <ActionButton
        label={t('alerts.spend.save')}
        isBusy={isPending}
        onPress={handleSubmit(saveLimits)}
        testID="save-alerts"
      />
      {/* With many marketplaces, the field that was refused can be out of view. */}
      {Object.keys(errors).length > 0 && (
        <InlineBanner tone="warning" message={t('alerts.spend.invalid')} />
      )}
      {error && (
        <InlineBanner
          tone="error"
          message={t('alerts.saveFailed', { reason: describeError(error) })}
          testID="alerts-error"
        />
      )}
      {isSuccess && !isDirty && (
        <InlineBanner
          tone={spend.isEnabled ? 'success' : 'info'}
          message={t(spend.isEnabled ? 'alerts.spend.saved' : 'alerts.spend.savedWhileOff')}
          testID="limits-saved"
        />
      )}
      <UnsavedLimitsSheet hasUnsavedLimits={isDirty && !isPending} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: gaps.large, paddingTop: gaps.small } });
