import { Router } from 'express';
import type { Simulator } from '../simulator';

export function createProductImages(_simulator: Simulator): Router {
  return Router();
}
