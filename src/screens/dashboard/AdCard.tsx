import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  findChannelAds,
  getShortenedRange,
  sumAds,
  type ChannelAds,
} from '../../../core/adSummary';
import { calculateAcos } from '../../../core/metrics';
import type { ChannelSummary } from '../../../core/salesSummary';
import Glyph from '../../components/Glyph';
import LabeledFigure from '../../components/LabeledFigure';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import ToneTag from '../../components/ToneTag';
import { formatDayRange } from '../../i18n/dates';
import { formatMinorAmount, formatRatio } from '../../i18n/figures';
import { getChannelName } from '../../i18n/names';
import { useStackNavigation } from '../../navigation';
import { gaps } from '../../theme';
import ConnectAdsCard from '../ads/ConnectAdsCard';
import { getNetColor } from '../ads/getNetColor';

type AdCardProps = {
  summary: ChannelSummary;
  channelAds: ChannelAds[];
  style?: StyleProp<ViewStyle>;
};

export default function AdCard({ summary, channelAds, style }: AdCardProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { channel, range } = summary;
  const { countryCode, currency } = channel.marketplace;
  const testID = `ad-card-${countryCode}`;
  const ads = findChannelAds(channelAds, channel);
  if (!ads || ads.connection === 'notConnected') {
    return <ConnectAdsCard channel={channel} style={style} testID={testID} />;
  }

  const total = sumAds(ads, summary, range);
  const shortenedRange = getShortenedRange(total, range);

  return (
    <SurfaceCard
      onPress={() => navigation.navigate('ProductAdSpend', { channelKey: channel.key })}
      accessibilityHint={t('ads.openProducts', { name: getChannelName(channel) })}
      testID={testID}
      style={[styles.card, style]}
    >
      <View style={styles.header}>
        <ThemedText variant="strong" style={styles.title}>
          {t('ads.title')}
        </ThemedText>
        {total.isPartial && <ToneTag label={t('ads.partial')} />}
        <Glyph name="chevron-right" size={18} />
      </View>
      <LabeledFigure
        label={t('ads.spend')}
        value={formatMinorAmount(total.spendMinor, currency)}
        variant="title"
        color="text"
      />
      <LabeledFigure
        layout="inline"
        label={t('ads.acos')}
        value={formatRatio(calculateAcos(total.reportedSpendMinor, total.adSalesMinor))}
        color="text"
      />
      <LabeledFigure
        layout="inline"
        label={t('ads.net')}
        value={formatMinorAmount(total.netMinor, currency)}
        color={getNetColor(total.netMinor)}
      />
      {total.reportedSpendMinor === null && (
        <ThemedText variant="caption" color="textMuted">
          {t(total.spendMinor === null ? 'ads.notReported' : 'ads.acosNotReported')}
        </ThemedText>
      )}
      {shortenedRange && (
        <ThemedText variant="caption" color="warning">
          {formatDayRange(shortenedRange)}
        </ThemedText>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: gaps.small, padding: gaps.large },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 20,
    marginRight: -gaps.tight,
  },
  title: { flex: 1 },
});
