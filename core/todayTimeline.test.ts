import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { SalesRow } from './contracts/sales';
import { addDays } from './days';
import { findMarketplaceByCountry } from './marketplaces';
import type { ChannelSales } from './salesSummary';
import { DAY_MS, HOUR_MS } from './time';
import { buildTodayTimeline, findDueEntry } from './todayTimeline';
import { getLocalDay, type ZoneOffsets } from './zoneOffsets';

const NOW_MS = Date.parse('2027-01-07T14:00:00Z');
const SUMMER_TIME_START_MS = Date.parse('2027-03-28T01:00:00Z');

const getEuropeanOffsets = (offsetMinutes: number): ZoneOffsets => [
  { fromMs: 0, offsetMinutes },
  { fromMs: SUMMER_TIME_START_MS, offsetMinutes: offsetMinutes + 60 },
];
const ZONE_OFFSETS: Record<string, ZoneOffsets> = {
  GB: getEuropeanOffsets(0),
  DE: getEuropeanOffsets(60),
  FR: getEuropeanOffsets(60),
  IN: [{ fromMs: 0, offsetMinutes: 330 }],
  JP: [{ fromMs: 0, offsetMinutes: 540 }],
};

/** `rows` end on the marketplace's day at `fetchedAtMs`. */
function buildChannelSales(
  countryCode: string,
  rows: SalesRow[],
  { nowMs = NOW_MS, fetchedAtMs = nowMs }: { nowMs?: number; fetchedAtMs?: number } = {},
): ChannelSales {
  const zoneOffsets = ZONE_OFFSETS[countryCode];
  return {
    channel: {
      key: countryCode,
      sellerId: 'SELLER1',
      storeName: 'Test Store',
      marketplace: findMarketplaceByCountry(countryCode),
      zoneOffsets,
      today: getLocalDay(zoneOffsets, nowMs),
      sharesMarketplace: false,
    },
    series: { start: addDays(getLocalDay(zoneOffsets, fetchedAtMs), 1 - rows.length), rows },
    fetchedAtMs,
  };
}

const europeanSales = [
  buildChannelSales('GB', [[2, 2, 2000]]),
  buildChannelSales('DE', [[3, 3, 3000]]),
  buildChannelSales('FR', [[4, 4, 4000]]),
];

describe('buildTodayTimeline', () => {
  test('starts with one order count and a line per currency', () => {
    expect(buildTodayTimeline(europeanSales, NOW_MS)[0]).toEqual({
      startMs: NOW_MS,
      days: { start: '2027-01-07', end: '2027-01-07' },
      orderCount: 9,
      currencyLines: [
        { currency: 'GBP', salesMinor: 2000 },
        { currency: 'EUR', salesMinor: 7000 },
      ],
      missingChannels: [],
      updatedAtMs: NOW_MS,
    });
  });

  test('drops each marketplace at its own midnight', () => {
    const timeline = buildTodayTimeline(europeanSales, NOW_MS);

    expect(timeline.slice(1)).toMatchObject([
      {
        startMs: Date.parse('2027-01-07T23:00:00Z'),
        orderCount: 2,
        currencyLines: [{ currency: 'GBP', salesMinor: 2000 }],
        missingChannels: [{ key: 'DE' }, { key: 'FR' }],
      },
      {
        startMs: Date.parse('2027-01-08T00:00:00Z'),
        days: null,
        orderCount: null,
        currencyLines: [],
      },
    ]);
  });

  test('treats a marketplace last fetched yesterday as unknown', () => {
    const sales = buildChannelSales('GB', [[2, 2, 2000]], { fetchedAtMs: NOW_MS - DAY_MS });

    expect(buildTodayTimeline([sales], NOW_MS)).toMatchObject([
      { orderCount: null, updatedAtMs: NOW_MS - DAY_MS },
    ]);
  });

  test('reports the oldest fetch as the update time', () => {
    const olderSales = buildChannelSales('JP', [[1, 1, 500]], { fetchedAtMs: NOW_MS - HOUR_MS });

    const [entry] = buildTodayTimeline([...europeanSales, olderSales], NOW_MS);

    expect(entry.updatedAtMs).toBe(NOW_MS - HOUR_MS);
  });

  test('names both days when the marketplaces are on different dates', () => {
    const nowMs = Date.parse('2027-01-07T16:00:00Z');
    const sales = ['GB', 'JP'].map((code) => buildChannelSales(code, [[1, 1, 500]], { nowMs }));

    expect(buildTodayTimeline(sales, nowMs)[0].days).toEqual({
      start: '2027-01-07',
      end: '2027-01-08',
    });
  });

  test('ignores a marketplace without recent sales', () => {
    const idleSales = buildChannelSales('JP', [[0, 0, 0]]);

    expect(buildTodayTimeline([...europeanSales, idleSales], NOW_MS)).toEqual(
      buildTodayTimeline(europeanSales, NOW_MS),
    );
  });

  test('at any later time, counts exactly the marketplaces whose day has not ended', () => {
    const syncTimes = fc.integer({ min: -2 * DAY_MS, max: DAY_MS });
    const delays = fc.integer({ min: 0, max: 2 * DAY_MS });
    fc.assert(
      fc.property(fc.noBias(syncTimes), fc.noBias(delays), (syncOffsetMs, delayMs) => {
        const nowMs = SUMMER_TIME_START_MS + syncOffsetMs;
        // Powers of two make each set of marketplaces sum to a different count.
        const sales = Object.keys(ZONE_OFFSETS).map((countryCode, index) =>
          buildChannelSales(countryCode, [[2 ** index, 1, 100]], { nowMs }),
        );
        const expectedCount = sales
          .filter(
            ({ channel }) => getLocalDay(channel.zoneOffsets, nowMs + delayMs) === channel.today,
          )
          .reduce((sum, { series }) => sum + series.rows[0][0], 0);

        const entry = findDueEntry(buildTodayTimeline(sales, nowMs), nowMs + delayMs);

        expect(entry.orderCount).toBe(expectedCount === 0 ? null : expectedCount);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('findDueEntry', () => {
  const timeline = [{ startMs: 100 }, { startMs: 200 }];

  test.each([
    [50, 100],
    [199, 100],
    [200, 200],
  ])('at %i returns the entry that starts at %i', (nowMs, startMs) => {
    expect(findDueEntry(timeline, nowMs)).toEqual({ startMs });
  });
});
