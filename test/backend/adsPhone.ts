import { vi } from 'vitest';
import { sumAds } from '../../core/adSummary';
import { resolvePeriod } from '../../core/periods';
import { summarizeProductAds } from '../../core/productAdSpend';
import { getAdsReports } from '../../dev/simulator/ads/reports';
import type { ScenarioInput } from '../../dev/simulator/scenario';
import { callBackendInBackground } from '../../src/services/api/backend';
import { getDeviceServices } from '../../src/services/deviceServices';
import { adsTable, getEstimatesQueryOptions } from '../../src/services/figures/adsTable';
import { getProductSumsQueryOptions } from '../../src/services/figures/productAdsTable';
import { syncAdEstimates, syncAdReports } from '../../src/services/sync/syncAds';
import { getChannels, useAccountsStore } from '../../src/stores/accountsStore';
import { setAdsConnection } from '../../src/stores/adsConnectionsStore';
import { SELLER_ID, createAdsScenario } from '../support/adsScenario';
import { installMemoryStorage } from '../support/memoryStorage';
import type { TestPhone } from '../support/testPhone';
import type { TestStack } from '../support/testStack';
import { test as baseTest } from './fixtures';

// The app's sync and storage code runs here in Node, with `TestPhone` as its transport.
vi.mock('../../src/services/api/backend', () => ({ callBackendInBackground: vi.fn() }));

export const FIRST_DAY = '2025-01-08';

function selectHomeChannel(presetName) {
  const [channel] = getChannels();
  return { channel, range: resolvePeriod({ name: presetName }, channel.today, FIRST_DAY) };
}

async function readChannelAds(channel) {
  const accountEstimates = await getEstimatesQueryOptions(SELLER_ID).queryFn();
  const { series } = await adsTable.readSeries(channel, 'all');
  const estimates = accountEstimates[channel.marketplace.id]?.estimates ?? {};
  return { channel, connection: 'connected', hasProfile: true, series, estimates };
}

function createAdsPhone(stack: TestStack, phone: TestPhone) {
  const storedValues = installMemoryStorage();
  getDeviceServices().clock.getNowMs = () => stack.simulator.getNowMs();
  vi.mocked(callBackendInBackground).mockImplementation((name, request) =>
    phone.callOperation(name, request),
  );

  return {
    storedValues,
    async connect(overrides?: ScenarioInput) {
      await stack.control.loadScenario(createAdsScenario(overrides));
      const { account } = await phone.connectSeller(SELLER_ID);
      const { connection } = await phone.connectAds(SELLER_ID);
      useAccountsStore.setState({ accounts: [account] });
      setAdsConnection(SELLER_ID, { ...connection, isRevoked: false });
    },
    /** Syncs until nothing is due, as the app does. */
    async syncReports(tableName = 'campaigns') {
      let status;
      do status = await syncAdReports(SELLER_ID, tableName);
      while (status.nextCheckInMs === 0);
      return status;
    },
    syncEstimates: () => syncAdEstimates(SELLER_ID),
    /** The home marketplace's stored figures. */
    async readTotal(presetName) {
      const { channel, range } = selectHomeChannel(presetName);
      return sumAds(await readChannelAds(channel), { channel, series: null }, range);
    },
    async readProducts(presetName) {
      const { channel, range } = selectHomeChannel(presetName);
      const sums = await getProductSumsQueryOptions(channel, range).queryFn();
      return summarizeProductAds(await readChannelAds(channel), sums, range);
    },
  };
}

/** The reports that Amazon accepted, oldest first. */
export function listCreatedReports({ simulator }: TestStack) {
  return [...getAdsReports(simulator).values()].map(({ reportId, definition }) => ({
    reportId,
    ...definition.periods[0].datePeriod,
    hasProducts: definition.query.fields.includes('advertisedProduct.id'),
  }));
}

export const test = baseTest.extend<{ ads: ReturnType<typeof createAdsPhone> }>({
  ads: ({ stack, phone }, provide) => provide(createAdsPhone(stack, phone)),
});
