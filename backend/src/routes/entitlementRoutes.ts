import type { entitlementOperations } from '../../../core/contracts/entitlement';
import { presentPurchase } from '../services/entitlement/presentPurchase';
import { defineUserRoute, type Routes } from './defineRoute';

export const entitlementRoutes: Routes<typeof entitlementOperations> = {
  presentPurchase: defineUserRoute(presentPurchase),
};
