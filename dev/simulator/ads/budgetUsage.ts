import { Router } from 'express';
import type { Simulator } from '../simulator';

export function createBudgetUsageApi(_simulator: Simulator): Router {
  return Router();
}
