import { Router } from 'express';
import type { Simulator } from '../simulator';

export function createPushControl(_simulator: Simulator): Router {
  return Router();
}
