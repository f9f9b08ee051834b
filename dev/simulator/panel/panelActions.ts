import Big from 'big.js';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { revokeGrants } from '../auth/grants';
import { advanceClock } from '../control';
import { generateOrder } from '../demo/generateScenario';
import { HttpError } from '../httpError';
import type { Simulator } from '../simulator';
import { getStore } from '../stores';

// Each action advances the clock until the backend's next poll of that kind has run.
const ORDER_POLL_MINUTES = 5;
const SPEND_POLL_MINUTES = 15;
const HEALTH_POLL_MINUTES = 240;

export const panelFormSchema = z.object({
  sellerId: z.string(),
  marketplace: z.string(),
  spend: z.coerce.number().nonnegative(),
  score: z.coerce.number().min(0).max(1000),
  status: z.string(),
  grant: z.enum(['seller', 'ads']),
  minutes: z.coerce.number().nonnegative(),
});
type PanelForm = z.output<typeof panelFormSchema>;

/** Resolves with the message that the panel shows. */
type PanelAction = (simulator: Simulator, form: PanelForm) => Promise<string>;

const makeSale: PanelAction = async (simulator, { sellerId, marketplace }) => {
  const order = generateOrder(Math.random, { sellerId, marketplace }, simulator.getNowMs());
  simulator.addScenario({ orders: [order] });
  await advanceClock(simulator, ORDER_POLL_MINUTES);
  return `Sold ${order.quantity} × ${order.unitPrice} ${getStore(marketplace).currency}.`;
};

const addSpend: PanelAction = async (simulator, { sellerId, marketplace, spend }) => {
  const { campaigns, adDays, products } = simulator.ledger;
  const campaign = [...campaigns.values()].find(
    (candidate) => candidate.sellerId === sellerId && candidate.marketplace === marketplace,
  );
  if (!campaign)
    throw new HttpError(400, { error: `${sellerId} has no campaign in ${marketplace}` });

  const { timeZone, currency, fractionDigits } = getStore(marketplace);
  const date = DateTime.fromMillis(simulator.getNowMs(), { zone: timeZone }).toFormat('yyyy-MM-dd');
  const adDay = [...adDays.values()].find(
    (row) => row.campaignId === campaign.id && row.date === date,
  ) ?? {
    campaignId: campaign.id,
    date,
    asin: [...products.keys()][0],
    spend: '0',
  };
  simulator.addScenario({
    adDays: [{ ...adDay, spend: Big(adDay.spend).plus(spend).toFixed(fractionDigits) }],
  });
  await advanceClock(simulator, SPEND_POLL_MINUTES);
  return `Spent another ${spend} ${currency} on "${campaign.name}".`;
};

const changeHealth: PanelAction = async (simulator, { sellerId, marketplace, score, status }) => {
  simulator.addScenario({ health: [{ sellerId, marketplace, score, status }] });
  await advanceClock(simulator, HEALTH_POLL_MINUTES, false);
  await advanceClock(simulator, simulator.ledger.reportMinutes + 3);
  return `Health in ${marketplace} is ${score}, ${status}.`;
};

const revokeAccess: PanelAction = async (simulator, { sellerId, grant }) => {
  revokeGrants(simulator, grant, sellerId);
  await advanceClock(simulator, SPEND_POLL_MINUTES);
  return `Revoked the ${grant} access of ${sellerId}.`;
};

const moveClock: PanelAction = async (simulator, { minutes }) => {
  await advanceClock(simulator, minutes, false);
  await simulator.callDevBackend('poll');
  return `The clock moved ${minutes} minutes.`;
};

export const PANEL_ACTIONS = { makeSale, addSpend, changeHealth, revokeAccess, moveClock };
