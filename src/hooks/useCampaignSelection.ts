import { useCallback, useMemo, useState } from 'react';
import type { CampaignItem } from '../../core/campaignPlan';

/** Only campaigns in `visibleItems` count as selected, so a change never reaches a hidden row. */
export function useCampaignSelection(visibleItems: CampaignItem[]) {
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string>>(new Set());
  const selectableItems = useMemo(
    () => visibleItems.filter(({ lockReason }) => lockReason === null),
    [visibleItems],
  );
  const selectedItems = selectableItems.filter(({ key }) => selectedKeys.has(key));
  const isAllSelected = selectedItems.length > 0 && selectedItems.length === selectableItems.length;

  const toggleItem = useCallback((key: string) => {
    setSelectedKeys((previousKeys) => {
      const keys = new Set(previousKeys);
      if (!keys.delete(key)) keys.add(key);
      return keys;
    });
  }, []);

  return {
    selectedKeys,
    selectedItems,
    isAllSelected,
    hasSelectableItems: selectableItems.length > 0,
    toggleItem,
    toggleAll: () =>
      setSelectedKeys(new Set(isAllSelected ? [] : selectableItems.map(({ key }) => key))),
    clearSelection: () => setSelectedKeys(new Set()),
  };
}

export type CampaignSelection = ReturnType<typeof useCampaignSelection>;
