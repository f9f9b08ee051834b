import { Router } from 'express';
import type { Simulator } from '../simulator';

export function createCampaignsApi(_simulator: Simulator): Router {
  return Router();
}
