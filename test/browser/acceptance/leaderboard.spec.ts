import europe from '../../scenarios/europe.json';
import { listLeaderboardCollections, listLeaderboardRows } from '../../support/leaderboardRows';
import { expect, test } from '../fixtures';

test('acceptance check 11: nothing is sent before Join, Join shows a rank, and Leave removes the entry', async ({
  app,
  page,
  stack,
}) => {
  const leaderboardRequests: unknown[] = [];
  page.on('request', (request) => {
    if (/leaderboard/i.test(`${request.url()} ${request.postData()}`)) {
      leaderboardRequests.push(request.postDataJSON());
    }
  });
  await app.signIn(europe);
  await app.launch();
  await app.waitForSalesSync();
  await app.openMenuItem('leaderboard');
  // 2,247.84 EUR and 1,135.90 GBP are about 4,100 USD.
  await expect(page.getByTestId('disclosed-bucket')).toHaveText('2,000 USD');
  const handle = await page.getByLabel('Your handle').inputValue();
  expect(leaderboardRequests).toEqual([]);

  await page.getByRole('button', { name: 'Join' }).click();

  await expect(page.getByTestId('leaderboard-handle')).toHaveText(handle);
  await expect(page.getByTestId('leaderboard-rank')).toHaveText('#1');
  expect(leaderboardRequests[0]).toEqual({
    data: { handle, periodKey: '2027-01', salesBucketUsd: 2000 },
  });
  expect(await listLeaderboardRows(stack.firestore)).toMatchObject([{ handle }]);

  await page.getByRole('button', { name: 'Leave' }).click();

  await expect(page.getByText('your entry was deleted')).toBeVisible();
  expect(await listLeaderboardCollections(stack.firestore)).toEqual([]);
});
