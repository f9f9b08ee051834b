import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CampaignItem } from '../../../core/campaignPlan';
import CountryFlag from '../../components/CountryFlag';
import ThemedText from '../../components/ThemedText';
import { useMaskedName } from '../../hooks/useMaskedName';
import { getChannelName } from '../../i18n/names';
import { gaps, getTextScale } from '../../theme';

// With less room than this for the name, the accessory moves to the next line.
const MIN_NAME_WIDTH = 100;

type CampaignIdentityProps = { item: CampaignItem; accessory?: ReactNode };

/** The only component that renders a campaign's name, which privacy mode replaces. */
export default function CampaignIdentity({ item, accessory }: CampaignIdentityProps) {
  const { t } = useTranslation();
  const { channel, campaign } = item;
  const maskedName = useMaskedName('campaign', channel.sellerId, item.key);
  return (
    <View style={styles.identity}>
      <View style={styles.titleRow}>
        <ThemedText
          variant="strong"
          style={[styles.text, { minWidth: MIN_NAME_WIDTH * getTextScale() }]}
        >
          {maskedName ?? campaign.name}
        </ThemedText>
        {accessory}
      </View>
      <View style={styles.subtitleRow}>
        <CountryFlag countryCode={channel.marketplace.countryCode} size={12} />
        <ThemedText variant="caption" color="textMuted" style={styles.text}>
          {t('campaigns.subtitle', {
            channel: getChannelName(channel),
            adProduct: t(`campaigns.adProducts.${campaign.adProduct}`),
          })}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { gap: gaps.tight },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: gaps.small },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: gaps.tight },
  text: { flex: 1, minWidth: 0 },
});
