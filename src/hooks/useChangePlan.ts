import { skipToken, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import {
  planStateChange,
  type BidAction,
  type CampaignAction,
  type CampaignItem,
} from '../../core/campaignPlan';
import { fetchBidPlan } from '../services/campaigns/fetchBidPlan';

// Bids arrive one campaign at a time, which is too often to render.
const PROGRESS_STEP = 25;

/** Plans `action` once. The plan is never refetched while it is shown, and never reused. */
export function useChangePlan(items: CampaignItem[], action: CampaignAction | null) {
  const sheetId = useId();
  const [readCount, setReadCount] = useState(0);

  function fetchPlan(bidAction: BidAction) {
    let campaignCount = 0;
    setReadCount(0);
    return fetchBidPlan(items, bidAction, () => {
      campaignCount += 1;
      if (campaignCount % PROGRESS_STEP === 0) setReadCount(campaignCount);
    });
  }

  const { data, error, refetch } = useQuery({
    queryKey: ['changePlan', sheetId, action],
    queryFn: action && action.type !== 'setState' ? () => fetchPlan(action) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    structuralSharing: false,
  });

  const plan = action?.type === 'setState' ? planStateChange(items, action.state) : data;
  return { plan, error, readCount, retryPlan: () => void refetch() };
}
