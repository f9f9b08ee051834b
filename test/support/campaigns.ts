import type { Campaign, ScenarioInput } from '../../dev/simulator/scenario';
import type { SimulatorControl } from './simulatorControl';

export const CAMPAIGN_SELLER_ID = 'A1CAMPAIGNS';

export type ScenarioCampaign = NonNullable<ScenarioInput['campaigns']>[number];

/** A German campaign whose ad group `<id>-g` has a default bid of 0.50. */
export function createCampaign(
  id: string,
  { targetBids = [], ...fields }: Partial<ScenarioCampaign> & { targetBids?: string[] } = {},
): ScenarioCampaign {
  const targets = targetBids.map((bid, index) => ({ id: `${id}-t${index}`, bid }));
  const defaultBid = fields.adProduct === 'SPONSORED_BRANDS' ? undefined : '0.50';
  return {
    id,
    marketplace: 'DE',
    name: `Kitchen ${id}`,
    dailyBudget: '50.00',
    adGroups: [{ id: `${id}-g`, defaultBid, targets }],
    ...fields,
  };
}

export function createCampaigns(count: number, fields?: Parameters<typeof createCampaign>[1]) {
  return Array.from({ length: count }, (_, index) => createCampaign(String(index + 1), fields));
}

/** The seller's ads login may edit Germany and Britain, and only view France. */
export function createCampaignScenario(campaigns: ScenarioCampaign[]): ScenarioInput {
  return {
    now: '2027-01-07T12:00:00Z',
    accounts: [
      { sellerId: CAMPAIGN_SELLER_ID, marketplaces: ['DE', 'GB', 'FR'], viewOnlyAds: ['FR'] },
    ],
    campaigns,
  };
}

export function fetchSimulatorCampaigns(control: SimulatorControl): Promise<Campaign[]> {
  return control.sendRequest('GET', 'campaigns');
}

/** Per campaign: each ad group's default bid followed by its targets' own bids. */
export async function fetchSimulatorBids(control: SimulatorControl): Promise<string[][]> {
  const campaigns = await fetchSimulatorCampaigns(control);
  return campaigns.map(({ adGroups }) =>
    adGroups
      .flatMap(({ defaultBid, targets = [] }) => [defaultBid, ...targets.map(({ bid }) => bid)])
      .filter((bid) => bid !== undefined),
  );
}
