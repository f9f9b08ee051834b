import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getVisibleOutcome } from '../../../core/campaignItems';
import type { CampaignItem } from '../../../core/campaignPlan';
import FigureColumn from '../../components/FigureColumn';
import FigureRow from '../../components/FigureRow';
import Glyph from '../../components/Glyph';
import Tappable from '../../components/Tappable';
import ThemedText from '../../components/ThemedText';
import ToneTag from '../../components/ToneTag';
import { formatMinorAmount } from '../../i18n/figures';
import { defineStyles, gaps, radii } from '../../theme';
import CampaignIdentity from './CampaignIdentity';
import { formatBidRange } from './campaignText';
import OutcomeNote from './OutcomeNote';

const BID_RANGE_MIN_WIDTH = 100;

const STATE_TONES = { enabled: 'success', paused: 'warning', archived: 'neutral' } as const;

type CampaignRowProps = {
  item: CampaignItem;
  isSelected: boolean;
  onToggle: (key: string) => void;
};

const CampaignDetails = memo(function CampaignDetails({ item }: { item: CampaignItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { state, budget, defaultBids, isPerClick } = item.campaign;
  const { currency } = item.channel.marketplace;
  const outcome = getVisibleOutcome(item);
  return (
    <View style={styles.details}>
      <CampaignIdentity
        item={item}
        accessory={
          <ToneTag
            tone={STATE_TONES[state]}
            label={t(`campaigns.states.${state}`)}
            testID="campaign-state"
          />
        }
      />
      {state !== 'archived' && (
        <FigureRow>
          <FigureColumn
            variant="strong"
            color="amount"
            label={t(budget?.isDaily === false ? 'campaigns.totalBudget' : 'campaigns.dailyBudget')}
            value={formatMinorAmount(budget?.amountMinor ?? null, currency)}
            testID="campaign-budget"
          />
          <FigureColumn
            variant="strong"
            color={defaultBids ? 'amount' : 'textMuted'}
            label={t(isPerClick ? 'campaigns.defaultBid' : 'campaigns.defaultViewBid')}
            value={
              defaultBids ? formatBidRange(defaultBids, currency) : t('campaigns.noDefaultBid')
            }
            testID="campaign-bid"
            minWidth={BID_RANGE_MIN_WIDTH}
          />
        </FigureRow>
      )}
      {item.lockReason && (
        <ThemedText variant="caption" color="textMuted">
          {t(`campaigns.lockReasons.${item.lockReason}`)}
        </ThemedText>
      )}
      {outcome && <OutcomeNote outcome={outcome} currency={currency} />}
    </View>
  );
});

export default function CampaignRow({ item, isSelected, onToggle }: CampaignRowProps) {
  const styles = useStyles();
  if (item.lockReason) {
    return (
      <View accessible testID="campaign-row" style={[styles.row, styles.lockedRow]}>
        <Glyph name="lock-outline" size={22} color="textMuted" />
        <CampaignDetails item={item} />
      </View>
    );
  }
  return (
    <Tappable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onToggle(item.key)}
      testID="campaign-row"
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Glyph
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={22}
        color={isSelected ? 'primary' : 'controlBorder'}
      />
      <CampaignDetails item={item} />
    </Tappable>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: gaps.medium,
    marginBottom: gaps.medium,
    padding: gaps.large,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selectedRow: { borderColor: palette.primary, backgroundColor: palette.infoFill },
  lockedRow: { backgroundColor: palette.inset },
  details: { flex: 1, gap: gaps.medium },
}));
