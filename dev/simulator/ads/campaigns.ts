import { Router } from 'express';
import type { Simulator } from '../simulator';
import { createCampaignQueries } from './campaignQueries';

export function createCampaignsApi(simulator: Simulator): Router {
  return Router().use(createCampaignQueries(simulator));
}
