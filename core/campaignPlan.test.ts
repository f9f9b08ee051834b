import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCampaignItem } from '../test/support/campaignItems';
import { listBidChanges, planBidChange, type BidAction, type CampaignItem } from './campaignPlan';
import { createCampaignResult, type Bid, type BidChange } from './contracts/campaigns';

const PLUS_TEN: BidAction = { type: 'scaleBid', percent: 10 };

/** The first amount is an ad group's default bid, and the others are targets' bids. */
function planAmounts(amountsMinor: number[], action: BidAction, item = createCampaignItem()) {
  const bids = amountsMinor.map((amountMinor, index): Bid => ({
    entityType: index === 0 ? 'adGroups' : 'targets',
    id: String(index),
    amountMinor,
  }));
  return planBidChange([{ item, bids }], action);
}

function createUnfinishedItem(action: BidAction, bidChanges: BidChange[]): CampaignItem {
  const item = createCampaignItem();
  const result = createCampaignResult(item.campaign, { reason: 'unconfirmed' });
  return { ...item, outcome: { action, submittedAtMs: 0, bidChanges, result } };
}

test('a percentage scales the default bid and each explicit bid', () => {
  expect(listBidChanges(planAmounts([50, 80], PLUS_TEN))).toEqual([
    { entityType: 'adGroups', id: '0', oldMinor: 50, newMinor: 55 },
    { entityType: 'targets', id: '1', oldMinor: 80, newMinor: 88 },
  ]);
});

test('setting a bid skips the bids that already have that value', () => {
  expect(listBidChanges(planAmounts([50, 80], { type: 'setBid', amountMinor: 50 }))).toEqual([
    { entityType: 'targets', id: '1', oldMinor: 80, newMinor: 50 },
  ]);
});

test.each([
  [{ reason: 'noBids' }, [], 10, {}],
  [{ reason: 'unchanged' }, [4], 10, {}],
  [{ reason: 'belowMinimum', bidMinor: 1, limitMinor: 2 }, [50, 10], -90, {}],
  [{ reason: 'belowMinimum', bidMinor: 0, limitMinor: 1 }, [4], -90, { bidLimits: null }],
  [{ reason: 'aboveMaximum', bidMinor: 4000, limitMinor: 3900 }, [50, 1000], 300, {}],
  [
    { reason: 'aboveBudget', bidMinor: 200, limitMinor: 100 },
    [50],
    300,
    { budget: { amountMinor: 100, isDaily: true } },
  ],
])('a campaign is excluded with %j', (cause, amountsMinor, percent, fields) => {
  const item = createCampaignItem(fields);

  const plan = planAmounts(amountsMinor, { type: 'scaleBid', percent }, item);

  expect(plan).toMatchObject({ changes: [], exclusions: [{ item, cause }] });
});

test('a campaign that pays per view never gets a per-click amount', () => {
  const item = createCampaignItem({ isPerClick: false });

  const plan = planAmounts([500], { type: 'setBid', amountMinor: 150 }, item);

  expect(plan).toMatchObject({ changes: [], exclusions: [{ cause: { reason: 'notPerClick' } }] });
});

test('every planned bid lies within the limits', () => {
  const amountLists = fc.array(fc.integer({ min: 2, max: 3900 }), { minLength: 1 });
  fc.assert(
    fc.property(amountLists, fc.integer({ min: -90, max: 300 }), (amountsMinor, percent) => {
      const bidChanges = listBidChanges(planAmounts(amountsMinor, { type: 'scaleBid', percent }));
      expect(bidChanges.filter(({ newMinor }) => newMinor < 2 || newMinor > 3900)).toEqual([]);
    }),
    { numRuns: 500 },
  );
});

test('repeating an unfinished change plans the same values, whichever bids it had written', () => {
  const bidLists = fc.array(
    fc.record({ amountMinor: fc.integer({ min: 100, max: 900 }), isWritten: fc.boolean() }),
    { minLength: 1 },
  );
  const percents = fc.integer({ min: -90, max: 300 }).filter((percent) => percent !== 0);
  fc.assert(
    fc.property(bidLists, percents, (bids, percent) => {
      const action: BidAction = { type: 'scaleBid', percent };
      const firstChanges = listBidChanges(
        planAmounts(
          bids.map((bid) => bid.amountMinor),
          action,
        ),
      );
      const currentAmounts = firstChanges.map(({ oldMinor, newMinor }, index) =>
        bids[index]?.isWritten ? newMinor : oldMinor,
      );

      const plan = planAmounts(currentAmounts, action, createUnfinishedItem(action, firstChanges));

      expect(firstChanges).toHaveLength(bids.length);
      expect(listBidChanges(plan)).toEqual(firstChanges);
    }),
  );
});

test('a different percentage after an unfinished change starts from the current bids', () => {
  const item = createUnfinishedItem(PLUS_TEN, listBidChanges(planAmounts([50], PLUS_TEN)));

  const plan = planAmounts([55], { type: 'scaleBid', percent: 20 }, item);

  expect(listBidChanges(plan)).toMatchObject([{ oldMinor: 55, newMinor: 66 }]);
});
