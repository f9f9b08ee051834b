import europe from '../../scenarios/europe.json';
import { expectHeadline } from '../assertions';
import { expect, test } from '../fixtures';

test('acceptance check 1: a fresh install connects and shows today’s orders and sales', async ({
  app,
  page,
}) => {
  await app.signIn(europe);

  await expectHeadline(page, europe.expected.today);
});

test('acceptance check 2: Last 7 days shows separate EUR and GBP lines', async ({ app, page }) => {
  await app.signIn(europe);

  await page.getByTestId('period-last7').click();

  await expectHeadline(page, { orders: 38, sales: { EUR: '2247.84', GBP: '1135.90' } });
});

test('acceptance check 4: a custom range that ends before it starts is refused', async ({
  app,
  page,
}) => {
  await app.signIn(europe);

  await page.getByTestId('period-custom').click();
  await page.getByLabel('Start date').fill('2027-01-05');
  await page.getByLabel('End date').fill('2027-01-02');
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByTestId('range-error')).toContainText(
    'The end date is before the start date',
  );
  await expectHeadline(page, europe.expected.today);
});

test('acceptance check 12: an offline launch shows cached figures and a Last updated banner', async ({
  app,
  page,
}) => {
  await app.signIn(europe);

  await app.goOffline();
  await app.launch();

  await expectHeadline(page, europe.expected.today);
  await expect(page.getByTestId('banner-stale')).toContainText(/Last updated 2:0\d\sPM/);
});
