import { Router } from 'express';
import type { Simulator } from '../simulator';

export function createReportFileControl(_simulator: Simulator): Router {
  return Router();
}
