import { Router } from 'express';
import type { Simulator } from '../simulator';

export function createBillingControl(_simulator: Simulator): Router {
  return Router();
}
