import {
  listBidChanges,
  type CampaignAction,
  type ChangePlan,
  type PlannedChange,
} from '../../../core/campaignPlan';
import {
  createCampaignResult,
  getCampaignKey,
  type CampaignResult,
} from '../../../core/contracts/campaigns';
import { getErrorCode, type ErrorCode } from '../../../core/errors';
import { groupBy } from '../../../core/lists';
import { getChannels } from '../../stores/accountsStore';
import {
  addHandledCount,
  setChangeError,
  useCampaignChangeStore,
} from '../../stores/campaignChangeStore';
import { getNowMs } from '../deviceServices';
import { queryClient } from '../queryClient';
import { dismissChannelOutcomes, writeOutcomes } from './campaignStorage';
import { getCampaignReference } from './fetchBidPlan';
import { streamCampaignOperation } from './streamCampaignOperation';
import { getCampaignSyncKey } from './syncCampaigns';

// After one of these the backend may or may not have written. Any other error precedes all writes.
const INCONCLUSIVE_ERROR_CODES: ErrorCode[] = ['network', 'internal', 'unexpected_response'];

type Submission = {
  sellerId: string;
  action: CampaignAction;
  submittedAtMs: number;
  changes: PlannedChange[];
};

function sendUpdate({ sellerId, action, changes }: Submission) {
  const onChunk = ({ handledCount }: { handledCount: number }) => addHandledCount(handledCount);
  if (action.type === 'setState') {
    const campaigns = changes.map(({ item }) => getCampaignReference(item));
    const request = { sellerId, campaigns, state: action.state };
    return streamCampaignOperation('updateCampaignStates', request, onChunk);
  }
  const campaigns = changes.map(({ item, bidChanges }) => ({
    ...getCampaignReference(item),
    bidChanges,
  }));
  return streamCampaignOperation('updateCampaignBids', { sellerId, campaigns }, onChunk);
}

async function fetchResults(submission: Submission): Promise<CampaignResult[]> {
  try {
    return (await sendUpdate(submission)).results;
  } catch (error) {
    const code = getErrorCode(error);
    const reason = INCONCLUSIVE_ERROR_CODES.includes(code) ? 'unconfirmed' : code;
    return submission.changes.map(({ item }) => createCampaignResult(item.campaign, { reason }));
  }
}

/** A campaign that `results` lacks is stored as unconfirmed. */
async function storeResults(
  { action, submittedAtMs, changes }: Submission,
  results: CampaignResult[],
): Promise<void> {
  const resultsByKey = new Map(results.map((result) => [getCampaignKey(result), result]));
  const channelsByKey = new Map(changes.map(({ item }) => [item.channel.key, item.channel]));
  for (const channel of channelsByKey.values()) {
    const outcomes = changes
      .filter(({ item }) => item.channel.key === channel.key)
      .map(({ item: { campaign }, bidChanges }) => {
        const result =
          resultsByKey.get(getCampaignKey(campaign)) ??
          createCampaignResult(campaign, { reason: 'unconfirmed' });
        return { action, submittedAtMs, result, bidChanges: result.ok ? [] : bidChanges };
      });
    await writeOutcomes(channel, outcomes);
  }
}

async function submitAccountChanges(submission: Submission): Promise<void> {
  // Stored before sending, so that a change that is interrupted by a crash is not repeated.
  await storeResults(submission, []);
  const results = await fetchResults(submission);

  const syncFilters = { queryKey: getCampaignSyncKey(submission.sellerId) };
  const wasSyncing = queryClient.isFetching(syncFilters) > 0;
  await queryClient.cancelQueries(syncFilters);
  await storeResults(submission, results);
  if (wasSyncing || results.some(({ ok }) => !ok)) void queryClient.invalidateQueries(syncFilters);
}

/** Sends `plan` once. It is never queued or resent, and is ignored while another is running. */
export async function submitChangePlan(plan: ChangePlan): Promise<void> {
  if (useCampaignChangeStore.getState().runningChange) return;
  const { action } = plan;
  const submittedAtMs = getNowMs();
  const totalCount = action.type === 'setState' ? plan.changes.length : listBidChanges(plan).length;
  useCampaignChangeStore.setState({
    runningChange: { action, submittedAtMs, handledCount: 0, totalCount },
    errorCode: null,
  });

  const changesBySellerId = groupBy(plan.changes, ({ item }) => item.channel.sellerId);
  await Promise.all(
    [...changesBySellerId].map(([sellerId, changes]) =>
      submitAccountChanges({ sellerId, action, submittedAtMs, changes }).catch((error: unknown) =>
        setChangeError(getErrorCode(error)),
      ),
    ),
  );
  useCampaignChangeStore.setState({ runningChange: null });
}

export async function dismissOutcomes(): Promise<void> {
  try {
    await Promise.all(getChannels().map(dismissChannelOutcomes));
  } catch (error) {
    setChangeError(getErrorCode(error));
  }
}
