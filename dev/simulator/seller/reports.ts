import { Router } from 'express';
import type { Simulator } from '../simulator';

export function createSellerReportsApi(_simulator: Simulator): Router {
  return Router();
}
