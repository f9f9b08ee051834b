import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  HANDLE_LENGTH,
  handleSchema,
  type MonthlyScore,
} from '../../../core/contracts/leaderboard';
import { generateHandle } from '../../../core/leaderboard/generateHandle';
import { RATES_DAY } from '../../../core/leaderboard/salesBucket';
import ActionButton from '../../components/ActionButton';
import IconParagraph from '../../components/IconParagraph';
import InlineBanner from '../../components/InlineBanner';
import LabeledFigure from '../../components/LabeledFigure';
import LabeledInput from '../../components/LabeledInput';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import { formatDay } from '../../i18n/dates';
import { UNKNOWN_FIGURE } from '../../i18n/figures';
import { describeError } from '../../i18n/names';
import { joinLeaderboard } from '../../services/sync/syncLeaderboard';
import { gaps } from '../../theme';
import { formatScore } from './formatScore';

const DISCLOSED_FIELDS = ['month', 'bucket'] as const;

/** Shows the exact values that joining sends. `score` is null while the month's sales are unknown. */
export default function JoinForm({ score }: { score: MonthlyScore | null }) {
  const { t } = useTranslation();
  const [suggestedHandle] = useState(generateHandle);
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    defaultValues: { handle: suggestedHandle },
  });

  const validateHandle = (handle: string) =>
    handleSchema.safeParse(handle.trim()).success || t('leaderboard.handle.invalid', HANDLE_LENGTH);

  const submitForm = handleSubmit(async ({ handle }) => {
    if (!score) return;
    try {
      const outcome = await joinLeaderboard({ ...score, handle: handle.trim() });
      if (outcome === 'handle_taken')
        setError('handle', { message: t('leaderboard.handle.taken') });
    } catch (error) {
      setError('root', { message: describeError(error) });
    }
  });

  return (
    <>
      <SurfaceCard>
        <IconParagraph
          icon="podium"
          title={t('leaderboard.intro.title')}
          detail={t('leaderboard.intro.detail')}
        />
      </SurfaceCard>
      <SurfaceCard>
        <ThemedText role="heading" variant="heading">
          {t('leaderboard.disclosure.title')}
        </ThemedText>
        <View>
          <Controller
            control={control}
            name="handle"
            rules={{ validate: validateHandle }}
            render={({ field, fieldState }) => (
              <LabeledInput
                label={t('leaderboard.disclosure.handle')}
                value={field.value}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                errorMessage={fieldState.error?.message}
                autoCapitalize="none"
                autoComplete="off"
                returnKeyType="done"
                testID="handle-input"
              />
            )}
          />
          <View style={styles.hintRow}>
            <ThemedText variant="caption" color="textMuted" style={styles.hint}>
              {t('leaderboard.handle.hint')}
            </ThemedText>
            <ActionButton
              appearance="plain"
              icon="dice-5-outline"
              label={t('leaderboard.handle.regenerate')}
              onPress={() => setValue('handle', generateHandle(), { shouldValidate: true })}
            />
          </View>
        </View>
        {DISCLOSED_FIELDS.map((name) => (
          <LabeledFigure
            key={name}
            layout="inline"
            variant="heading"
            label={t(`leaderboard.disclosure.${name}`)}
            value={score ? formatScore(score)[name] : UNKNOWN_FIGURE}
            testID={`disclosed-${name}`}
          />
        ))}
        <ThemedText variant="caption" color="textMuted">
          {t('leaderboard.disclosure.bucketNote', {
            ratesMonth: formatDay(RATES_DAY, 'monthAndYear'),
          })}
        </ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {t('leaderboard.disclosure.visibility')}
        </ThemedText>
      </SurfaceCard>
      {formState.errors.root?.message ? (
        <InlineBanner tone="error" message={formState.errors.root.message} />
      ) : null}
      <ActionButton
        label={t('leaderboard.join')}
        onPress={submitForm}
        isBusy={formState.isSubmitting}
        disabled={!score}
        testID="join-leaderboard"
      />
    </>
  );
}

const styles = StyleSheet.create({
  hintRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gaps.small },
  hint: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingTop: gaps.tight },
});
