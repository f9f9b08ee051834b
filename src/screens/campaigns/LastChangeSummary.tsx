import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { ChangeSummary } from '../../../core/campaignItems';
import ActionButton from '../../components/ActionButton';
import Glyph from '../../components/Glyph';
import GlyphButton from '../../components/GlyphButton';
import ThemedText from '../../components/ThemedText';
import { formatCount } from '../../i18n/figures';
import { dismissOutcomes } from '../../services/campaigns/submitChangePlan';
import { gaps } from '../../theme';
import { formatCampaignCount } from './campaignText';
import type { ChangeRequest } from './ChangeSheet';

type LastChangeSummaryProps = {
  summary: ChangeSummary;
  onRequest: (request: ChangeRequest) => void;
};

export default function LastChangeSummary({ summary, onRequest }: LastChangeSummaryProps) {
  const { t } = useTranslation();
  const { action, successCount, failedItems } = summary;
  const hasFailures = failedItems.length > 0;
  const retryItems = failedItems.filter(({ lockReason }) => lockReason === null);
  const message = t(`campaigns.summary.${hasFailures ? 'someChanged' : 'allChanged'}`, {
    successCount: formatCount(successCount),
    campaigns: formatCampaignCount(successCount + failedItems.length),
  });

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View style={styles.row}>
      <Glyph
        name={hasFailures ? 'alert-circle' : 'check-circle'}
        color={hasFailures ? 'warning' : 'success'}
      />
      <ThemedText role="status" variant="label" testID="change-summary" style={styles.message}>
        {message}
      </ThemedText>
      {retryItems.length > 0 && (
        <ActionButton
          appearance="outlined"
          label={t('common.retry')}
          onPress={() => onRequest({ items: retryItems, action })}
          testID="retry-changes"
        />
      )}
      <GlyphButton
        icon="close"
        color="textMuted"
        label={t('common.dismiss')}
        onPress={dismissOutcomes}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.small, marginRight: -gaps.large },
  message: { flex: 1 },
});
