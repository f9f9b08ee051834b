import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import InlineBanner from '../components/InlineBanner';
import ScrollPage from '../components/ScrollPage';
import { useIsPro } from '../hooks/useIsPro';
import type { ScreenProps } from '../navigation';
import { getDeviceServices } from '../services/deviceServices';
import PlanOffer from './paywall/PlanOffer';
import ProFeatures from './paywall/ProFeatures';
import DetailLayout from './shell/DetailLayout';

export default function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const { billing } = getDeviceServices();
  const { nextRoute } = route.params;

  // Pro can also arrive without a tap, when a sync verifies a renewal or an approved payment.
  useEffect(() => {
    if (!isPro) return;
    if (nextRoute) navigation.replace(nextRoute);
    else navigation.goBack();
  }, [isPro, navigation, nextRoute]);

  return (
    <DetailLayout title={t('paywall.title')}>
      <ScrollPage>
        <ProFeatures />
        {billing ? (
          <PlanOffer billing={billing} />
        ) : (
          <InlineBanner tone="neutral" message={t('paywall.unavailable')} />
        )}
      </ScrollPage>
    </DetailLayout>
  );
}
