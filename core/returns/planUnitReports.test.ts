import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listChannels } from '../channels';
import { listDays } from '../days';
import { findMarketplaceByCountry } from '../marketplaces';
import { DAY_MS, HOUR_MS } from '../time';
import { planUnitReports } from './planUnitReports';
import { resolveReturnsScope } from './returnsScope';

const NOW_MS = Date.parse('2027-01-07T12:00:00Z');
const HISTORY = { start: '2025-01-08', end: '2027-01-07' };
const NEVER = '9999-01-01';

/** `firstSaleDays` is keyed by country code. */
function createScope(periodName, firstSaleDays, connectedAtMs = NOW_MS) {
  const marketplaces = Object.keys(firstSaleDays).map((countryCode) => ({
    id: findMarketplaceByCountry(countryCode).id,
    zoneOffsets: [{ fromMs: 0, offsetMinutes: 0 }],
  }));
  const account = { sellerId: 'A1', connectedAtMs, marketplaces };
  const channelSales = listChannels([account], NOW_MS).map((channel) => {
    const firstSaleDay = firstSaleDays[channel.marketplace.countryCode];
    const rows = listDays(HISTORY).map((day) => (day < firstSaleDay ? [0, 0, 0] : [1, 1, 100]));
    return { channel, series: { start: HISTORY.start, rows } };
  });
  return resolveReturnsScope(account, channelSales, { name: periodName });
}

function planFirstImport(...scopeArguments) {
  const scope = createScope(...scopeArguments);
  return planUnitReports(scope, new Map(), NOW_MS).map(({ report }) => report);
}

/** Every series has a block for each day of `HISTORY`. */
function createImportedBlocks(scope, requestedAtMs) {
  const blocks = listDays(HISTORY).map((day) => ({ start: day, end: day, requestedAtMs }));
  return new Map(scope.series.map(({ key }) => [key, blocks]));
}

test('each day of a period lies in exactly one orders report, newest first', () => {
  fc.assert(
    fc.property(fc.nat(1000), (connectedDayCount) => {
      const connectedAtMs = NOW_MS - connectedDayCount * DAY_MS;
      const reports = planFirstImport('last90', { GB: HISTORY.start }, connectedAtMs);

      const days = reports
        .filter(({ source }) => source === 'orders')
        .reverse()
        .flatMap(({ range }) => listDays(range))
        .filter((day) => day >= '2026-10-10' && day <= HISTORY.end);
      expect(days).toEqual(listDays({ start: '2026-10-10', end: HISTORY.end }));
    }),
  );
});

test('a marketplace that never sold needs no report', () => {
  expect(planFirstImport('last90', { GB: HISTORY.start, DE: NEVER })).toEqual(
    planFirstImport('last90', { GB: HISTORY.start }),
  );
});

test('All time needs no report from before the first sale', () => {
  const reports = planFirstImport('allTime', { GB: '2026-06-01' });

  expect(reports.at(-1).range.start <= '2026-06-01').toBe(true);
  expect(reports.filter(({ range }) => range?.end < '2026-06-01')).toEqual([]);
});

test('one missing day needs only the report that contains it', () => {
  const scope = createScope('allTime', { GB: HISTORY.start });
  const blocksBySeries = createImportedBlocks(scope, NOW_MS);
  const { key } = scope.series.find(({ source }) => source === 'orders');
  blocksBySeries.set(
    key,
    blocksBySeries.get(key).filter(({ start }) => start !== '2026-11-20'),
  );

  expect(planUnitReports(scope, blocksBySeries, NOW_MS)).toEqual([
    {
      report: { source: 'orders', range: { start: '2026-11-04', end: '2026-12-02' } },
      minRequestedAtMs: Date.parse('2026-11-20T00:00:00Z'),
    },
  ]);
});

test('after five hours, only the reports of the last 14 days are needed again', () => {
  const scope = createScope('allTime', { GB: HISTORY.start });
  const requestedAtMs = NOW_MS - 5 * HOUR_MS;

  const requests = planUnitReports(scope, createImportedBlocks(scope, requestedAtMs), NOW_MS);

  expect(requests.map(({ report }) => [report.source, report.range?.start])).toEqual([
    ['fbaReturns', undefined],
    ['orders', '2027-01-01'],
    ['merchantReturns', '2026-12-02'],
    ['orders', '2026-12-03'],
  ]);
  expect(requests.every(({ minRequestedAtMs }) => minRequestedAtMs > requestedAtMs)).toBe(true);
});
