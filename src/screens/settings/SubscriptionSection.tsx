import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import type { Entitlement } from '../../../core/contracts/entitlement';
import ActionButton from '../../components/ActionButton';
import InlineBanner from '../../components/InlineBanner';
import SectionHeading from '../../components/SectionHeading';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import ToneTag from '../../components/ToneTag';
import { formatDay, getPhoneDay } from '../../i18n/dates';
import { useStackNavigation } from '../../navigation';
import type { BillingService } from '../../services/billingService';
import { getDeviceServices } from '../../services/deviceServices';
import { useEntitlementStore } from '../../stores/entitlementStore';
import { gaps } from '../../theme';

function getStatusName({ pro, isTrial, willRenew }: Entitlement) {
  if (!pro) return willRenew ? 'renewalUnverified' : 'ended';
  if (!willRenew) return 'ends';
  return isTrial ? 'trialRenews' : 'renews';
}

async function openManagementPage(billing: BillingService): Promise<void> {
  await Linking.openURL((await billing.getPlan()).managementUrl);
}

export default function SubscriptionSection() {
  const { t } = useTranslation();
  const { navigate } = useStackNavigation();
  const entitlement = useEntitlementStore();
  const management = useMutation({ mutationFn: openManagementPage });
  const { billing } = getDeviceServices();
  const { pro, isTrial, expiresAt } = entitlement;

  const status =
    expiresAt === null
      ? t('paywall.section.freeDetail')
      : t(`paywall.section.${getStatusName(entitlement)}`, {
          date: formatDay(getPhoneDay(expiresAt)),
        });

  return (
    <>
      <SectionHeading title={t('paywall.section.title')} />
      <SurfaceCard testID="subscription">
        <View style={styles.header}>
          <ThemedText variant="heading">
            {t(pro ? 'paywall.title' : 'paywall.section.freePlan')}
          </ThemedText>
          {pro && (
            <ToneTag
              tone="success"
              label={t(isTrial ? 'paywall.section.trialTag' : 'paywall.section.activeTag')}
            />
          )}
        </View>
        <ThemedText color="textMuted">{billing ? status : t('paywall.unavailable')}</ThemedText>
        {management.isError && (
          <InlineBanner tone="error" message={t('paywall.outcomes.storeUnreachable')} />
        )}
        {billing && !pro && (
          <ActionButton
            appearance="outlined"
            label={t('paywall.section.seePro')}
            onPress={() => navigate('Paywall', {})}
            testID="see-pro"
          />
        )}
        {/* Also on the free plan, where the store may still be retrying a failed payment. */}
        {billing && (
          <ActionButton
            appearance={pro ? 'outlined' : 'plain'}
            icon="open-in-new"
            label={t('paywall.section.manage')}
            isBusy={management.isPending}
            onPress={() => management.mutate(billing)}
            testID="manage-subscription"
          />
        )}
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: gaps.medium },
});
