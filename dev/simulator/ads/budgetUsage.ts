import Big from 'big.js';
import { Router, type RequestHandler } from 'express';
import { DateTime } from 'luxon';
import { z } from 'zod';
import type { Campaign } from '../scenario';
import type { Simulator } from '../simulator';
import { authorizeProfileRequest, getProfileDay, listProfileCampaigns } from './authorization';
import { parseApiRequest } from './parseApiRequest';

const AD_PRODUCTS_BY_PREFIX = {
  sp: 'SPONSORED_PRODUCTS',
  sb: 'SPONSORED_BRANDS',
  sd: 'SPONSORED_DISPLAY',
};

const usageRequestSchema = z.object({ campaignIds: z.array(z.string()).min(1).max(100) });

function sumSpendByCampaign(
  simulator: Simulator,
  includesDay: (day: string) => boolean,
): Map<string, Big> {
  const sums = new Map<string, Big>();
  for (const { campaignId, date, spend } of simulator.ledger.adDays.values()) {
    if (includesDay(date)) sums.set(campaignId, new Big(spend).plus(sums.get(campaignId) ?? 0));
  }
  return sums;
}

function handleUsageRequest(
  simulator: Simulator,
  prefix: string,
  adProduct: string,
): RequestHandler {
  return (request, response) => {
    const profile = authorizeProfileRequest(simulator, request);
    const mediaType = `application/vnd.${prefix}campaignbudgetusage.v1+json`;
    const { campaignIds } = parseApiRequest(request, usageRequestSchema, mediaType);
    const campaigns = listProfileCampaigns(simulator, profile);
    const now = DateTime.fromMillis(simulator.getNowMs(), { zone: profile.store.timeZone });
    const yesterdayEnd = now.startOf('day').minus({ minutes: 1 });
    const today = getProfileDay(simulator, profile);
    const yesterday = yesterdayEnd.toISODate();
    const todaySpend = sumSpendByCampaign(simulator, (day) => day === today);
    const yesterdaySpend = sumSpendByCampaign(simulator, (day) => day === yesterday);

    function readUsage({ id, hasLifetimeBudget }: Campaign) {
      if (hasLifetimeBudget) {
        return { spend: sumSpendByCampaign(simulator, (day) => day <= today).get(id), time: now };
      }
      // As at Amazon, a campaign that is idle today keeps yesterday's reading.
      return !todaySpend.has(id) && yesterdaySpend.has(id)
        ? { spend: yesterdaySpend.get(id), time: yesterdayEnd }
        : { spend: todaySpend.get(id), time: now };
    }

    const success: object[] = [];
    const error: object[] = [];
    for (const [index, campaignId] of campaignIds.entries()) {
      const campaign = campaigns.find(({ id }) => id === campaignId);
      if (campaign?.adProduct !== adProduct) {
        error.push({ index, campaignId, code: 'NOT_FOUND', details: 'Campaign not found' });
        continue;
      }
      const { spend = new Big(0), time } = readUsage(campaign);
      const budget = Number(campaign.dailyBudget);
      success.push({
        index,
        campaignId,
        budget,
        budgetUsagePercent: budget === 0 ? 0 : spend.times(100).div(budget).toNumber(),
        usageUpdatedTimestamp: time.toUTC().toISO(),
      });
    }
    response.status(207).type(mediaType).send(JSON.stringify({ success, error }));
  };
}

export function createBudgetUsageApi(simulator: Simulator): Router {
  const router = Router();
  for (const [prefix, adProduct] of Object.entries(AD_PRODUCTS_BY_PREFIX)) {
    router.post(
      `/${prefix}/campaigns/budget/usage`,
      handleUsageRequest(simulator, prefix, adProduct),
    );
  }
  return router;
}
