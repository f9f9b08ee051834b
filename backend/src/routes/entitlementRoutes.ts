import type { entitlementOperations } from '../../../core/contracts/entitlement';
import type { Routes } from './defineRoute';

export const entitlementRoutes: Routes<typeof entitlementOperations> = {};
