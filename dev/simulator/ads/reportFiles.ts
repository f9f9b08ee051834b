import { Router } from 'express';
import type { Simulator } from '../simulator';

export function createAdsReportFiles(_simulator: Simulator): Router {
  return Router();
}
