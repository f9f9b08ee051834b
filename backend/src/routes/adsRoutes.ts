import type { adsOperations } from '../../../core/contracts/ads';
import { collectCampaignReport, collectProductReport } from '../services/ads/collectAdReport';
import { estimateAdSpend } from '../services/ads/estimateAdSpend';
import { redeemAdsCode } from '../services/ads/redeemAdsCode';
import { requestAdReports } from '../services/ads/requestAdReports';
import { defineAccountRoute, type Routes } from './defineRoute';

export const adsRoutes: Routes<typeof adsOperations> = {
  redeemAdsCode: defineAccountRoute(redeemAdsCode),
  estimateAdSpend: defineAccountRoute(estimateAdSpend),
  requestAdReports: defineAccountRoute(requestAdReports),
  collectCampaignReport: defineAccountRoute(collectCampaignReport),
  collectProductReport: defineAccountRoute(collectProductReport),
};
