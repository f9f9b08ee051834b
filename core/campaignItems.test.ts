import { expect, test } from 'vitest';
import { createCampaignItem } from '../test/support/campaignItems';
import { listCampaignItems, searchCampaignItems, summarizeLastChange } from './campaignItems';
import type { CampaignOutcome } from './campaignPlan';
import { createCampaignResult, type CampaignFailure } from './contracts/campaigns';
import { DAY_MS } from './time';

function createChangedItem(id: string, submittedAtMs: number, failure: CampaignFailure | null) {
  const item = createCampaignItem({ id });
  const outcome: CampaignOutcome = {
    action: { type: 'setState', state: 'paused' },
    submittedAtMs,
    bidChanges: [],
    result: createCampaignResult(item.campaign, failure),
  };
  return { ...item, outcome };
}

test.each([
  ['EXACT pan', ['Pan (exact)']],
  ['(', ['Pan (exact)']],
  ['.*', []],
  ['  ', ['Pan (exact)', 'Pan broad']],
])('searching for "%s" finds %j', (searchText, expectedNames) => {
  const items = ['Pan (exact)', 'Pan broad'].map((name) => createCampaignItem({ name }));

  const matches = searchCampaignItems(items, searchText);

  expect(matches.map(({ campaign }) => campaign.name)).toEqual(expectedNames);
});

test('the summary counts only the latest change', () => {
  const failedItem = createChangedItem('3', 2000, { reason: 'refused' });
  const items = [
    createChangedItem('1', 1000, { reason: 'refused' }),
    createChangedItem('2', 2000, null),
    failedItem,
  ];

  expect(summarizeLastChange(items)).toMatchObject({ successCount: 1, failedItems: [failedItem] });
});

test('an outcome expires after 24 hours', () => {
  const { channel, campaign, outcome } = createChangedItem('1', 0, null);
  const list = { fetchedAtMs: 0, isWritable: true, campaigns: [campaign] };
  const stored = [{ channel, list, outcomes: [outcome] }];

  expect(listCampaignItems(stored, DAY_MS - 1)).toMatchObject([{ outcome }]);
  expect(listCampaignItems(stored, DAY_MS)).toMatchObject([{ outcome: undefined }]);
});
