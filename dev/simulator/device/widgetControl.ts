import { Router } from 'express';
import type { Simulator } from '../simulator';

export function createWidgetControl(_simulator: Simulator): Router {
  return Router();
}
