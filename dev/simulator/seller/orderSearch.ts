import { Router } from 'express';
import type { Simulator } from '../simulator';

export function createOrderSearchApi(_simulator: Simulator): Router {
  return Router();
}
