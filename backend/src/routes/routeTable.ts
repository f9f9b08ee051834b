import type { OPERATIONS } from '../../../core/contracts/operations';
import { adsRoutes } from './adsRoutes';
import { alertsRoutes } from './alertsRoutes';
import { campaignsRoutes } from './campaignsRoutes';
import type { Routes } from './defineRoute';
import { entitlementRoutes } from './entitlementRoutes';
import { healthRoutes } from './healthRoutes';
import { leaderboardRoutes } from './leaderboardRoutes';
import { productsRoutes } from './productsRoutes';
import { returnsRoutes } from './returnsRoutes';
import { salesRoutes } from './salesRoutes';
import { sessionRoutes } from './sessionRoutes';

export const ROUTES: Routes<typeof OPERATIONS> = {
  ...sessionRoutes,
  ...salesRoutes,
  ...adsRoutes,
  ...productsRoutes,
  ...entitlementRoutes,
  ...alertsRoutes,
  ...healthRoutes,
  ...returnsRoutes,
  ...campaignsRoutes,
  ...leaderboardRoutes,
};
