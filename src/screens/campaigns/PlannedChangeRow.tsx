import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBidRange, isDefaultBid } from '../../../core/bids';
import type { CampaignAction, PlannedChange } from '../../../core/campaignPlan';
import type { BidChange } from '../../../core/contracts/campaigns';
import type { Currency } from '../../../core/money';
import Glyph from '../../components/Glyph';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import { gaps } from '../../theme';
import CampaignIdentity from './CampaignIdentity';
import { formatBidRange, getCountOptions } from './campaignText';

type TransitionProps = { label: string; oldValue: string; newValue: string };
type BidTransitionProps = { label: string; bidChanges: BidChange[]; currency: Currency };
type PlannedChangeRowProps = { action: CampaignAction; change: PlannedChange };

function Transition({ label, oldValue, newValue }: TransitionProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('campaigns.review.transition', { label, oldValue, newValue })}
      style={styles.transition}
    >
      <ThemedText variant="caption" color="textMuted">
        {label}
      </ThemedText>
      <View style={styles.values}>
        <ThemedText color="textMuted">{oldValue}</ThemedText>
        <Glyph name="arrow-right" size={14} color="textMuted" />
        <ThemedText variant="strong" color="amount">
          {newValue}
        </ThemedText>
      </View>
    </View>
  );
}

function BidTransition({ label, bidChanges, currency }: BidTransitionProps) {
  const oldRange = getBidRange(bidChanges.map(({ oldMinor }) => oldMinor));
  const newRange = getBidRange(bidChanges.map(({ newMinor }) => newMinor));
  if (!oldRange || !newRange) return null;
  return (
    <Transition
      label={label}
      oldValue={formatBidRange(oldRange, currency)}
      newValue={formatBidRange(newRange, currency)}
    />
  );
}

export default function PlannedChangeRow({
  action,
  change: { item, bidChanges },
}: PlannedChangeRowProps) {
  const { t } = useTranslation();
  const { currency } = item.channel.marketplace;
  const targetChanges = bidChanges.filter((change) => !isDefaultBid(change));
  return (
    <SurfaceCard testID="planned-change">
      <CampaignIdentity item={item} />
      {action.type === 'setState' && (
        <Transition
          label={t('campaigns.review.state')}
          oldValue={t(`campaigns.states.${item.campaign.state}`)}
          newValue={t(`campaigns.states.${action.state}`)}
        />
      )}
      <BidTransition
        label={t(item.campaign.isPerClick ? 'campaigns.defaultBid' : 'campaigns.defaultViewBid')}
        bidChanges={bidChanges.filter(isDefaultBid)}
        currency={currency}
      />
      <BidTransition
        label={t('campaigns.review.targetBids', getCountOptions(targetChanges.length))}
        bidChanges={targetChanges}
        currency={currency}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  transition: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: gaps.medium,
  },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: gaps.small,
  },
});
