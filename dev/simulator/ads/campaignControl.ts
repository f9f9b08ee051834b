import { Router } from 'express';
import type { Simulator } from '../simulator';

export function createCampaignControl(simulator: Simulator): Router {
  return Router().get('/campaigns', (_request, response) => {
    response.json([...simulator.ledger.campaigns.values()]);
  });
}
