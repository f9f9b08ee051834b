import type { adsOperations } from '../../../core/contracts/ads';
import { redeemAdsCode } from '../services/ads/redeemAdsCode';
import { defineAccountRoute, type Routes } from './defineRoute';

export const adsRoutes: Routes<typeof adsOperations> = {
  redeemAdsCode: defineAccountRoute(redeemAdsCode),
};
