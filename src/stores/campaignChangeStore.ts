import { create } from 'zustand';
import type { CampaignAction } from '../../core/campaignPlan';
import type { ErrorCode } from '../../core/errors';

export type RunningChange = {
  action: CampaignAction;
  submittedAtMs: number;
  /** Campaigns for a state change, and bids for a bid change. */
  handledCount: number;
  totalCount: number;
};

type CampaignChangeState = {
  runningChange: RunningChange | null;
  /** Set when the phone could not record the last change or its results. */
  errorCode: ErrorCode | null;
};

/** Outlives the Campaigns screen, so that leaving it and returning cannot start a second change. */
export const useCampaignChangeStore = create<CampaignChangeState>(() => ({
  runningChange: null,
  errorCode: null,
}));

export function setChangeError(errorCode: ErrorCode | null): void {
  useCampaignChangeStore.setState({ errorCode });
}

export function addHandledCount(handledCount: number): void {
  useCampaignChangeStore.setState(({ runningChange }) => ({
    runningChange: runningChange && {
      ...runningChange,
      handledCount: runningChange.handledCount + handledCount,
    },
  }));
}
