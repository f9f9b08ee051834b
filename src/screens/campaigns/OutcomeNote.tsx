import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CampaignOutcome } from '../../../core/campaignPlan';
import type { CampaignResult } from '../../../core/contracts/campaigns';
import type { Currency } from '../../../core/money';
import ThemedText from '../../components/ThemedText';
import ToneTag from '../../components/ToneTag';
import { useCampaignChangeStore } from '../../stores/campaignChangeStore';
import { usePrivacyStore } from '../../stores/privacyStore';
import { defineStyles, gaps } from '../../theme';
import { describeOutcome } from './campaignText';

const STATUS_TAGS = {
  sending: { tone: 'info', icon: 'progress-upload' },
  success: { tone: 'success', icon: 'check-circle' },
  partial: { tone: 'warning', icon: 'circle-half-full' },
  unconfirmed: { tone: 'warning', icon: 'help-circle' },
  failed: { tone: 'error', icon: 'alert-circle' },
} as const;

type OutcomeNoteProps = { outcome: CampaignOutcome; currency: Currency };

function getResultStatus({ ok, reason, bids }: CampaignResult): keyof typeof STATUS_TAGS {
  if (ok) return 'success';
  if (bids?.appliedCount) return 'partial';
  return reason === 'unconfirmed' ? 'unconfirmed' : 'failed';
}

export default function OutcomeNote({ outcome, currency }: OutcomeNoteProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPrivacyMode = usePrivacyStore((state) => state.isPrivacyMode);
  const isSending = useCampaignChangeStore(
    (state) => state.runningChange?.submittedAtMs === outcome.submittedAtMs,
  );
  const status = isSending ? 'sending' : getResultStatus(outcome.result);
  return (
    <View testID="campaign-outcome" style={styles.note}>
      <ToneTag {...STATUS_TAGS[status]} label={t(`campaigns.outcome.statuses.${status}`)} />
      {!isSending && (
        <ThemedText variant="caption" style={styles.message}>
          {describeOutcome(outcome, currency, isPrivacyMode)}
        </ThemedText>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: gaps.small,
    paddingTop: gaps.medium,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  message: { flexShrink: 1 },
}));
