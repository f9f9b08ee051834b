import { Router } from 'express';
import type { Simulator } from '../simulator';

export function createSellerReportFiles(_simulator: Simulator): Router {
  return Router();
}
