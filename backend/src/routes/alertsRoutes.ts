import type { alertsOperations } from '../../../core/contracts/alerts';
import { registerForAlerts } from '../services/alerts/registerForAlerts';
import { defineUserRoute, type Routes } from './defineRoute';

export const alertsRoutes: Routes<typeof alertsOperations> = {
  registerForAlerts: defineUserRoute(registerForAlerts),
};
