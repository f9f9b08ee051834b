import { useMemo, useState } from 'react';
import { searchCampaignItems } from '../../core/campaignItems';
import type { CampaignItem } from '../../core/campaignPlan';
import { usePrivacyStore } from '../stores/privacyStore';

export const ALL_CHANNELS = 'all';

export function useCampaignFilter(items: CampaignItem[]) {
  const [searchText, setSearchText] = useState('');
  const [chosenChannelKey, setChannelKey] = useState(ALL_CHANNELS);
  // Matching would reveal the names that privacy mode hides.
  const isSearchable = usePrivacyStore((state) => !state.isPrivacyMode);

  const channels = useMemo(() => [...new Set(items.map(({ channel }) => channel))], [items]);
  const channelKey = channels.some(({ key }) => key === chosenChannelKey)
    ? chosenChannelKey
    : ALL_CHANNELS;
  const visibleItems = useMemo(() => {
    const channelItems = items.filter(
      ({ channel }) => channelKey === ALL_CHANNELS || channel.key === channelKey,
    );
    return isSearchable ? searchCampaignItems(channelItems, searchText) : channelItems;
  }, [items, channelKey, isSearchable, searchText]);

  return {
    visibleItems,
    channels,
    channelKey,
    setChannelKey,
    isSearchable,
    searchText,
    setSearchText,
  };
}

export type CampaignFilter = ReturnType<typeof useCampaignFilter>;
