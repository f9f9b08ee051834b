import type { campaignsOperations } from '../../../core/contracts/campaigns';
import { streamCampaignBids } from '../services/campaigns/streamCampaignBids';
import { streamCampaigns } from '../services/campaigns/streamCampaigns';
import { updateCampaignBids } from '../services/campaigns/updateCampaignBids';
import { updateCampaignStates } from '../services/campaigns/updateCampaignStates';
import { defineAccountRoute, type Routes } from './defineRoute';

export const campaignsRoutes: Routes<typeof campaignsOperations> = {
  streamCampaigns: defineAccountRoute(streamCampaigns),
  streamCampaignBids: defineAccountRoute(streamCampaignBids),
  updateCampaignStates: defineAccountRoute(updateCampaignStates),
  updateCampaignBids: defineAccountRoute(updateCampaignBids),
};
