import type { healthOperations } from '../../../core/contracts/health';
import { refreshHealth } from '../services/health/refreshHealth';
import { defineAccountRoute, type Routes } from './defineRoute';

export const healthRoutes: Routes<typeof healthOperations> = {
  refreshHealth: defineAccountRoute((context, { account }) => refreshHealth(context, account)),
};
