import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import InlineBanner from '../../components/InlineBanner';
import StateMessage from '../../components/StateMessage';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import ToneTag from '../../components/ToneTag';
import type { BillingService } from '../../services/billingService';
import { unlockPro, type UnlockMethod, type UnlockOutcome } from '../../services/subscription';
import { gaps, type Tone } from '../../theme';

const OUTCOME_TONES: Record<Exclude<UnlockOutcome, 'unlocked'>, Tone> = {
  cancelled: 'neutral',
  declined: 'error',
  pending: 'info',
  storeUnreachable: 'error',
  notSubscribed: 'error',
  rejected: 'error',
  unverified: 'warning',
  reconnectRequired: 'warning',
};

/** The store's price and terms, with purchase and restore. */
export default function PlanOffer({ billing }: { billing: BillingService }) {
  const { t } = useTranslation();
  // Never cached, because a purchase ends the eligibility for the trial.
  const plan = useQuery({
    queryKey: ['plan'],
    queryFn: () => billing.getPlan(),
    gcTime: 0,
    retry: false,
  });
  const unlock = useMutation({ mutationFn: (method: UnlockMethod) => unlockPro(billing, method) });

  if (plan.isPending) return <StateMessage isLoading title={t('paywall.loadingPlan')} />;
  if (!plan.data) {
    return (
      <StateMessage
        icon="cloud-off-outline"
        title={t('paywall.planError')}
        message={t('paywall.planErrorHelp')}
        action={{ label: t('common.retry'), onPress: plan.refetch }}
      />
    );
  }

  const { monthlyPrice: price, trialDayCount: count } = plan.data;
  const hasTrial = count > 0;
  const outcome = unlock.data;
  const getButtonProps = (method: UnlockMethod) => ({
    onPress: () => unlock.mutate(method),
    disabled: unlock.isPending,
    isBusy: unlock.isPending && unlock.variables === method,
    testID: method,
  });

  return (
    <SurfaceCard testID="plan">
      <View style={styles.header}>
        <View>
          <ThemedText variant="overline" color="textMuted">
            {t('paywall.planName')}
          </ThemedText>
          <ThemedText variant="title" color="amount">
            {t('paywall.price', { price })}
          </ThemedText>
        </View>
        {hasTrial && <ToneTag tone="success" label={t('paywall.trialTag', { count })} />}
      </View>
      <ThemedText variant="caption" color="textMuted">
        {hasTrial ? t('paywall.trialTerms', { price, count }) : t('paywall.terms', { price })}
      </ThemedText>
      {outcome && outcome !== 'unlocked' && (
        <InlineBanner
          tone={OUTCOME_TONES[outcome]}
          message={t(`paywall.outcomes.${outcome}`)}
          testID="purchase-outcome"
        />
      )}
      <ActionButton
        label={t(hasTrial ? 'paywall.startTrial' : 'paywall.subscribe')}
        {...getButtonProps('purchase')}
      />
      <ActionButton
        appearance="plain"
        label={t('paywall.restore')}
        {...getButtonProps('restore')}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: gaps.small,
  },
});
