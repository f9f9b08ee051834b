import { expect, test } from 'vitest';
import {
  DEFAULT_ALERT_SETTINGS,
  buildSettingsDocument,
  pruneAlertSettings,
  setAlertEnabled,
  setChannelEnabled,
} from './alertSettings';
import { getMarketplace } from './marketplaces';

const DE = 'A1PA6795UKMFR9';
const GB = 'A1F83G8C2ARO7P';
const channels = ([DE, GB] as const).map((id) => ({
  key: `A1:${id}`,
  marketplace: getMarketplace(id),
}));

const germanyMuted = setChannelEnabled(
  setAlertEnabled(DEFAULT_ALERT_SETTINGS, 'sale', true),
  'sale',
  `A1:${DE}`,
  false,
);

test('a muted marketplace is left out of the document', () => {
  expect(buildSettingsDocument(germanyMuted, channels).saleMarketplaceIds).toEqual([GB]);
});

test('the main switch turns every marketplace on again', () => {
  const settings = setAlertEnabled(germanyMuted, 'sale', true);

  expect(buildSettingsDocument(settings, channels).saleMarketplaceIds).toEqual([DE, GB]);
});

test.each([
  { isEnabled: true, expected: { [DE]: 5000 } },
  { isEnabled: false, expected: {} },
])(
  'the document’s limits are $expected when the spend switch is $isEnabled',
  ({ isEnabled, expected }) => {
    const spend = { isEnabled, limitsMinor: { [`A1:${DE}`]: 5000, [`A2:${GB}`]: 900 } };

    expect(
      buildSettingsDocument({ ...DEFAULT_ALERT_SETTINGS, spend }, channels).spendLimitsMinor,
    ).toEqual(expected);
  },
);

test('pruning drops the limits of a disconnected account', () => {
  const spend = { isEnabled: true, limitsMinor: { [`A1:${DE}`]: 5000, [`A12:${DE}`]: 900 } };

  expect(
    pruneAlertSettings({ ...DEFAULT_ALERT_SETTINGS, spend }, ['A1']).spend.limitsMinor,
  ).toEqual({ [`A1:${DE}`]: 5000 });
});
