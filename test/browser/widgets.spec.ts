import europe from '../scenarios/europe.json';
import type { SimulatorControl } from '../support/simulatorControl';
import { expect, test } from './fixtures';

async function expectWidgets(control: SimulatorControl, ...patterns: RegExp[]): Promise<void> {
  await expect
    .poll(() => control.sendRequest('GET', 'widgets'))
    .toEqual({ lines: patterns.map((pattern) => expect.stringMatching(pattern)) });
}

async function expectBadge(control: SimulatorControl, count: number): Promise<void> {
  await expect.poll(() => control.sendRequest('GET', 'badge')).toEqual({ count });
}

test.beforeEach(async ({ app, control }) => {
  await app.signIn(europe);
  await expectBadge(control, europe.expected.today.orders);
  await expectWidgets(control, / 9 /, /£495\.31/);
});

test('a sync puts a new order on the widgets and the badge', async ({ page, control }) => {
  await control.addRows({
    orders: [
      {
        id: 'new-order',
        marketplace: 'DE',
        at: europe.now,
        asin: 'B000000003',
        quantity: 1,
        unitPrice: '10.00',
      },
    ],
  });

  await page.getByTestId('refresh').click();

  await expectWidgets(
    control,
    /^Orders · Jan 7 · 10 · Updated 2:0\d\sPM$/,
    /^Sales · Jan 7 · £495\.31 · €480\.42 · Updated 2:0\d\sPM$/,
  );
  await expectBadge(control, 10);
});

test('with the app closed, the widgets drop the marketplaces whose day has ended', async ({
  page,
  control,
}) => {
  await page.close();

  await control.jumpClock(9 * 60);

  await expectWidgets(
    control,
    /^Orders · Jan 7 · \d\+ /,
    /^Sales · Jan 7 · £495\.31 · Without 2 marketplaces/,
  );
});

test('disconnecting clears the widgets and the badge', async ({ app, page, control }) => {
  await app.openMenuItem('settings');

  await page.getByRole('button', { name: 'Disconnect' }).click();
  await page.getByTestId('confirm-account-action').click();

  await expectWidgets(
    control,
    /^Orders · Today · — · Tap to connect$/,
    /^Sales · Today · — · Tap to connect$/,
  );
  await expectBadge(control, 0);
});
