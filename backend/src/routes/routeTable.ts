import { disconnectAccount, signOutOtherPhones } from '../services/accounts/holders';
import { refreshAccount } from '../services/accounts/refreshAccount';
import { collectCampaignReport, collectProductReport } from '../services/ads/collectAdReport';
import { estimateAdSpend } from '../services/ads/estimateAdSpend';
import { redeemAdsCode } from '../services/ads/redeemAdsCode';
import { requestAdReports } from '../services/ads/requestAdReports';
import { registerForAlerts } from '../services/alerts/registerForAlerts';
import { streamCampaignBids } from '../services/campaigns/streamCampaignBids';
import { streamCampaigns } from '../services/campaigns/streamCampaigns';
import { updateCampaignBids } from '../services/campaigns/updateCampaignBids';
import { updateCampaignStates } from '../services/campaigns/updateCampaignStates';
import { presentPurchase } from '../services/entitlement/presentPurchase';
import { refreshHealth } from '../services/health/refreshHealth';
import {
  joinLeaderboard,
  leaveLeaderboard,
  rankLeaderboard,
} from '../services/leaderboard/membership';
import { describeProducts } from '../services/products/describeProducts';
import { collectUnitReport } from '../services/returns/collectUnitReport';
import { requestUnitReports } from '../services/returns/requestUnitReports';
import { getHourlyOrders } from '../services/sales/getHourlyOrders';
import { streamSales } from '../services/sales/streamSales';
import { redeemSellerCode, resumeSession } from '../services/signIn/sessions';
import {
  defineAccountRoute,
  defineOpenRoute,
  defineUserRoute,
  requireUserId,
  type Routes,
} from './defineRoute';

export const ROUTES: Routes = {
  redeemSellerCode: defineOpenRoute(redeemSellerCode),
  resumeSession: defineOpenRoute(resumeSession),
  disconnectAccount: defineOpenRoute(disconnectAccount),
  refreshAccount: defineAccountRoute(refreshAccount),
  signOutOtherPhones: defineAccountRoute(signOutOtherPhones),

  streamSales: defineAccountRoute(streamSales),
  getHourlyOrders: defineAccountRoute(getHourlyOrders),

  redeemAdsCode: defineAccountRoute(redeemAdsCode),
  estimateAdSpend: defineAccountRoute(estimateAdSpend),
  requestAdReports: defineAccountRoute(requestAdReports),
  collectCampaignReport: defineAccountRoute(collectCampaignReport),
  collectProductReport: defineAccountRoute(collectProductReport),

  describeProducts: defineAccountRoute(describeProducts),

  presentPurchase: defineUserRoute(presentPurchase),

  registerForAlerts: defineUserRoute(registerForAlerts),

  refreshHealth: defineAccountRoute((context, { account }) => refreshHealth(context, account)),

  requestUnitReports: defineAccountRoute(requestUnitReports),
  collectUnitReport: defineAccountRoute(collectUnitReport),

  streamCampaigns: defineAccountRoute(streamCampaigns),
  streamCampaignBids: defineAccountRoute(streamCampaignBids),
  updateCampaignStates: defineAccountRoute(updateCampaignStates),
  updateCampaignBids: defineAccountRoute(updateCampaignBids),

  joinLeaderboard: defineUserRoute(joinLeaderboard),
  rankLeaderboard: defineUserRoute(rankLeaderboard),
  leaveLeaderboard: ({ context, userId }) => leaveLeaderboard(context, requireUserId(userId)),
};
