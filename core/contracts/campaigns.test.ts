import { expect, test } from 'vitest';
import { campaignsOperations } from './campaigns';

function buildCampaign(id: string, bidCount: number) {
  const bidChanges = Array.from({ length: bidCount }, (_, index) => ({
    entityType: 'targets',
    id: `${id}-${index}`,
    oldMinor: 50,
    newMinor: 55,
  }));
  return { marketplaceId: 'A1PA6795UKMFR9', adProduct: 'SPONSORED_PRODUCTS', id, bidChanges };
}

test.each([
  { bidCount: 50_000, isValid: true },
  { bidCount: 50_001, isValid: false },
])('a change of $bidCount bids across campaigns is valid: $isValid', ({ bidCount, isValid }) => {
  const campaigns = [buildCampaign('11', 25_000), buildCampaign('12', bidCount - 25_000)];

  const result = campaignsOperations.updateCampaignBids.request.safeParse({
    sellerId: 'A1',
    campaigns,
  });

  expect(result.success).toBe(isValid);
});
