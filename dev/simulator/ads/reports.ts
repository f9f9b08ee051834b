import { Router } from 'express';
import type { Simulator } from '../simulator';

export function createAdsReportsApi(_simulator: Simulator): Router {
  return Router();
}
