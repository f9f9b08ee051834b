import type { OPERATIONS } from '../../../core/contracts/operations';
import type { Routes } from './defineRoute';
import { salesRoutes } from './salesRoutes';
import { sessionRoutes } from './sessionRoutes';

export const ROUTES: Routes<typeof OPERATIONS> = {
  ...sessionRoutes,
  ...salesRoutes,
};
