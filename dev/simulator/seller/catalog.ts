import { Router } from 'express';
import type { Simulator } from '../simulator';

export function createCatalogApi(_simulator: Simulator): Router {
  return Router();
}
