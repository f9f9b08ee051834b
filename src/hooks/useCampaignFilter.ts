import { t } from 'i18next';
import { useMemo, useState } from 'react';
import { isUnfinished, searchCampaignItems } from '../../core/campaignItems';
import type { CampaignItem } from '../../core/campaignPlan';
import { getChannelName } from '../i18n/names';
import { useCampaignChangeStore } from '../stores/campaignChangeStore';
import { usePrivacyStore } from '../stores/privacyStore';

export const ALL_SCOPE = 'all';

type Scope = { value: string; label: string; includesItem: (item: CampaignItem) => boolean };

function listScopes(items: CampaignItem[], isSending: boolean): Scope[] {
  const scopes: Scope[] = [
    { value: ALL_SCOPE, label: t('campaigns.scopes.all'), includesItem: () => true },
  ];
  if (!isSending && items.some(isUnfinished))
    scopes.push({
      value: 'unfinished',
      label: t('campaigns.scopes.unfinished'),
      includesItem: isUnfinished,
    });

  const channelScopes = [...new Set(items.map(({ channel }) => channel))].map((channel): Scope => ({
    value: channel.key,
    label: getChannelName(channel),
    includesItem: (item) => item.channel === channel,
  }));
  return channelScopes.length > 1 ? [...scopes, ...channelScopes] : scopes;
}

export function useCampaignFilter(items: CampaignItem[]) {
  const [searchText, setSearchText] = useState('');
  const [chosenScope, setScope] = useState(ALL_SCOPE);
  const isSending = useCampaignChangeStore((state) => state.runningChange !== null);
  // Matching would reveal the names that privacy mode hides.
  const isSearchable = usePrivacyStore((state) => !state.isPrivacyMode);

  const scopes = useMemo(() => listScopes(items, isSending), [items, isSending]);
  const activeScope = scopes.find(({ value }) => value === chosenScope);
  const visibleItems = useMemo(() => {
    const scopeItems = activeScope ? items.filter(activeScope.includesItem) : items;
    return isSearchable ? searchCampaignItems(scopeItems, searchText) : scopeItems;
  }, [items, activeScope, isSearchable, searchText]);

  const scope = activeScope?.value ?? ALL_SCOPE;
  return { visibleItems, scopes, scope, setScope, isSearchable, searchText, setSearchText };
}

export type CampaignFilter = ReturnType<typeof useCampaignFilter>;
