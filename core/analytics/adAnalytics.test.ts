import { describe, expect, test } from 'vitest';
import { createChannelSales } from '../../test/support/channelSales';
import type { ChannelAds } from '../adSummary';
import type { AdRow } from '../contracts/ads';
import { countDays } from '../days';
import {
  calculateEfficiency,
  listNetPoints,
  splitRevenue,
  sumChannelAds,
  type AdvertisedSales,
} from './adAnalytics';

const TODAY = '2027-01-07';
const TWO_DAYS = { start: '2027-01-06', end: TODAY };

function createAdRow({
  spend = 0,
  sales = 0,
  orders = 0,
  clicks = 0,
  impressions = 0,
  reportAge = 60,
}): AdRow {
  return [spend, sales, orders, clicks, impressions, reportAge];
}

function repeatAdRow(start: string, row: AdRow) {
  return { start, rows: Array.from({ length: countDays({ start, end: TODAY }) }, () => row) };
}

/** Sells 10.00 on every day. */
function createChannel(countryCode: 'DE' | 'FR', ads: Partial<ChannelAds>): AdvertisedSales {
  const sales = createChannelSales(countryCode, { today: TODAY, start: '2026-01-01' });
  return {
    ...sales,
    ads: {
      channel: sales.channel,
      connection: 'connected',
      hasProfile: true,
      series: null,
      fetchedAtMs: 0,
      estimates: {},
      estimatedAtMs: null,
      ...ads,
    },
  };
}

describe('listNetPoints', () => {
  const germany = createChannel('DE', {
    series: repeatAdRow('2026-01-01', createAdRow({ spend: 1200 })),
  });

  test('a month is negative when its spend exceeds its sales', () => {
    expect(listNetPoints([germany])[1]).toMatchObject({
      salesMinor: 28_000,
      spendMinor: 33_600,
      netMinor: -5600,
      status: 'final',
    });
  });

  test('a month is unknown while one channel’s spend is not imported', () => {
    const france = createChannel('FR', { series: repeatAdRow('2027-01-01', createAdRow({})) });

    expect(listNetPoints([germany, france]).slice(-2)).toMatchObject([
      { netMinor: null, status: 'incomplete' },
      { netMinor: 5600, status: 'unfinished' },
    ]);
  });
});

describe('splitRevenue', () => {
  const sumAdSales = (dailySales: number) =>
    sumChannelAds(
      createChannel('DE', {
        series: repeatAdRow(TWO_DAYS.start, createAdRow({ sales: dailySales })),
      }),
      TWO_DAYS,
    );

  test('organic revenue is floored at zero', () => {
    expect(splitRevenue([sumAdSales(1500)])).toEqual({
      salesMinor: 2000,
      organic: { amountMinor: 0, share: 0 },
      adDriven: { amountMinor: 3000, share: 1 },
      isFloored: true,
    });
  });

  test('the sales of a channel with unknown ad sales do not count as organic', () => {
    const unreportedTotal = sumChannelAds(createChannel('FR', {}), TWO_DAYS);

    expect(splitRevenue([sumAdSales(250), unreportedTotal]).organic).toEqual({
      amountMinor: 1500,
      share: 0.75,
    });
  });
});

describe('calculateEfficiency', () => {
  const calculateForRows = (rows: AdRow[], estimates = {}) =>
    calculateEfficiency(
      sumChannelAds(
        createChannel('DE', { series: { start: TWO_DAYS.start, rows }, estimates }),
        TWO_DAYS,
      ),
    );

  test('ratios come from summed rows', () => {
    const rows = [
      createAdRow({ spend: 100, sales: 1000, orders: 1, clicks: 2, impressions: 100 }),
      createAdRow({ spend: 900, sales: 3000, orders: 1, clicks: 18, impressions: 1900 }),
    ];

    expect(calculateForRows(rows)).toEqual({
      acos: 0.25,
      roas: 4,
      ctr: 0.01,
      cpcMinor: 50,
      conversion: 0.1,
    });
  });

  test('today’s estimated spend changes no ratio', () => {
    const rows = [
      createAdRow({}),
      createAdRow({ spend: 100, sales: 400, clicks: 2, reportAge: 0 }),
    ];

    expect(calculateForRows(rows, { [TODAY]: 900 })).toMatchObject({
      acos: 0.25,
      roas: 4,
      cpcMinor: 50,
    });
  });

  test('every ratio with a zero denominator is unknown', () => {
    const efficiency = calculateForRows([createAdRow({}), createAdRow({})]);

    expect(Object.values(efficiency)).toEqual([null, null, null, null, null]);
  });
});
