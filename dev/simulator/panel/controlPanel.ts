import { Router } from 'express';
import type { Simulator } from '../simulator';

export function createControlPanel(_simulator: Simulator): Router {
  return Router();
}
