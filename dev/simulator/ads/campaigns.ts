import { Router } from 'express';
import type { Simulator } from '../simulator';
import { createBidLimitsApi } from './bidLimits';
import { createCampaignQueries } from './campaignQueries';
import { createCampaignUpdates } from './campaignUpdates';

export function createCampaignsApi(simulator: Simulator): Router {
  return Router().use(
    createCampaignQueries(simulator),
    createCampaignUpdates(simulator),
    createBidLimitsApi(simulator),
  );
}
