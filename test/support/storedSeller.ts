import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SalesRow } from '../../core/contracts/sales';
import type { SellerAccount } from '../../core/contracts/session';
import { findMarketplaceByCountry } from '../../core/marketplaces';
import { initializeTranslations } from '../../src/i18n';
import {
  getNowMs,
  installDeviceServices,
  type DeviceServices,
} from '../../src/services/deviceServices';
import { salesTable } from '../../src/services/figures/salesTable';
import { getChannels, saveAccount, useAccountsStore } from '../../src/stores/accountsStore';
import { restoreStores } from '../../src/stores/restoreStores';

const WINTER_OFFSET_MINUTES = { US: -480, CA: -480, GB: 0, DE: 60, SE: 60, PL: 60, JP: 540 };

export const SYNC_TIME_MS = Date.parse('2027-01-07T14:00:00Z');

/** A null row is a marketplace that has never been fetched. */
type TodayRows = Partial<Record<keyof typeof WINTER_OFFSET_MINUTES, SalesRow | null>>;

/** For component tests: installs empty storage and a clock fixed at `SYNC_TIME_MS`. */
export async function installTestServices(services: Partial<DeviceServices>): Promise<void> {
  installDeviceServices({
    clock: { getNowMs: () => SYNC_TIME_MS, onAdjust: () => () => {} },
    rowStorage: AsyncStorage,
    push: null,
    billing: null,
    ...services,
  } as DeviceServices);
  initializeTranslations();
  useAccountsStore.setState({ accounts: [], revokedSellerIds: [] });
  await AsyncStorage.clear();
}

export function buildAccount(countryCodes: string[], sellerId = 'SELLER1'): SellerAccount {
  return {
    sellerId,
    storeName: 'Test Store',
    region: 'EU',
    connectedAtMs: 0,
    marketplaces: countryCodes.map((countryCode) => ({
      id: findMarketplaceByCountry(countryCode).id,
      zoneOffsets: [{ fromMs: 0, offsetMinutes: WINTER_OFFSET_MINUTES[countryCode] }],
    })),
  };
}

/** Stores an account and each marketplace's row for today, as a sign-in and a sync would. */
export async function storeSeller(todayRows: TodayRows, sellerId = 'SELLER1'): Promise<void> {
  await restoreStores();
  saveAccount(buildAccount(Object.keys(todayRows), sellerId));
  for (const channel of getChannels().filter((candidate) => candidate.sellerId === sellerId)) {
    const row = todayRows[channel.marketplace.countryCode];
    if (row)
      await salesTable.writeSeries(channel, { start: channel.today, rows: [row] }, getNowMs());
  }
}
