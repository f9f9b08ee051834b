import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChangePlan } from '../../../core/campaignPlan';
import PageList from '../../components/PageList';
import StateMessage from '../../components/StateMessage';
import { ALL_SCOPE, useCampaignFilter } from '../../hooks/useCampaignFilter';
import { useCampaigns } from '../../hooks/useCampaigns';
import { useCampaignSelection } from '../../hooks/useCampaignSelection';
import { useRefresh } from '../../hooks/useRefresh';
import { submitChangePlan } from '../../services/campaigns/submitChangePlan';
import { refetchCampaigns } from '../../services/campaigns/syncCampaigns';
import { gaps } from '../../theme';
import { useBidForm } from './bidForm';
import CampaignFilters from './CampaignFilters';
import CampaignNotices from './CampaignNotices';
import CampaignRow from './CampaignRow';
import ChangeBar from './ChangeBar';
import ChangeSheet, { type ChangeRequest } from './ChangeSheet';
import SelectAllRow from './SelectAllRow';

function getEmptyStateName({
  items,
  isConnected,
  isLoading,
  staleChannels,
}: ReturnType<typeof useCampaigns>) {
  if (items.length > 0) return 'noMatches';
  if (!isConnected) return 'notConnected';
  if (isLoading) return 'loading';
  return staleChannels.length > 0 ? 'failed' : 'noCampaigns';
}

export default function CampaignManager() {
  const { t } = useTranslation();
  const campaigns = useCampaigns();
  const filter = useCampaignFilter(campaigns.items);
  const selection = useCampaignSelection(filter.visibleItems);
  // The form outlives the sheet, so that closing the sheet by accident loses no input.
  const form = useBidForm();
  const [request, setRequest] = useState<ChangeRequest | null>(null);
  const pullToRefresh = useRefresh(refetchCampaigns);
  const emptyStateName = getEmptyStateName(campaigns);

  function handleClose(): void {
    setRequest(null);
    form.clearErrors();
  }

  function handleConfirm(plan: ChangePlan): void {
    void submitChangePlan(plan);
    setRequest(null);
    selection.clearSelection();
    form.reset();
  }

  return (
    <>
      <PageList
        data={filter.visibleItems}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <CampaignRow
            item={item}
            isSelected={selection.selectedKeys.has(item.key)}
            onToggle={selection.toggleItem}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <CampaignNotices staleChannels={campaigns.staleChannels} onRetry={refetchCampaigns} />
            {campaigns.items.length > 0 && <CampaignFilters filter={filter} />}
            {filter.visibleItems.length > 0 && (
              <SelectAllRow
                selection={selection}
                visibleCount={filter.visibleItems.length}
                isLoading={campaigns.isLoading && filter.scope === ALL_SCOPE}
                isSyncing={campaigns.isSyncing}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <StateMessage
            icon={emptyStateName === 'noMatches' ? 'magnify' : 'bullhorn-outline'}
            isLoading={emptyStateName === 'loading'}
            title={t(`campaigns.emptyStates.${emptyStateName}.title`)}
            message={t(`campaigns.emptyStates.${emptyStateName}.message`)}
          />
        }
        pullToRefresh={pullToRefresh}
      />
      <ChangeBar items={campaigns.items} selection={selection} onRequest={setRequest} />
      {request && (
        <ChangeSheet
          request={request}
          form={form}
          onConfirm={handleConfirm}
          onClose={handleClose}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: gaps.medium, paddingTop: gaps.page, paddingBottom: gaps.tight },
});
