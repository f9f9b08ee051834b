import { Router } from 'express';
import type { Simulator } from '../simulator';

export function createCampaignControl(_simulator: Simulator): Router {
  return Router();
}
