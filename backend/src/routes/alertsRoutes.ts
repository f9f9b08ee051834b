import type { alertsOperations } from '../../../core/contracts/alerts';
import type { Routes } from './defineRoute';

export const alertsRoutes: Routes<typeof alertsOperations> = {};
