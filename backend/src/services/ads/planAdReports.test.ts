import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listDays } from '../../../../core/days';
import { getAmazonHistoryRange } from '../../../../core/periods';
import { HOUR_MS } from '../../../../core/time';
import { validateReportDefinition } from '../../../../dev/simulator/ads/reportRequest';
import { getDayInZone } from '../../timeZones';
import { listReportRequests, planAdReports } from './planAdReports';
import { getRecentSpec, getReportKey, resolveReportRange } from './reportSpecs';

const firstImports = fc
  .record({
    tableName: fc.constantFrom('campaigns', 'products'),
    timeZone: fc.constantFrom('America/Los_Angeles', 'Europe/Paris', 'Australia/Sydney'),
    nowMs: fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2033, 0) }),
  })
  .map(({ tableName, timeZone, nowMs }) => {
    const history = getAmazonHistoryRange(getDayInZone(nowMs, timeZone));
    const marketplaces = [{ timeZone, missingRanges: [history], collectedReportIds: [] }];
    const reports = planAdReports({ tableName, marketplaces, nowMs }, []).map(({ spec }) => ({
      unit: spec.unit,
      range: resolveReportRange(spec, nowMs),
    }));
    return { history, reports };
  });

test('a first import covers every day that Amazon keeps', () => {
  fc.assert(
    fc.property(firstImports, ({ history, reports }) => {
      const days = new Set(reports.flatMap(({ range }) => listDays(range)));

      expect([...days].sort()).toEqual(listDays(history));
    }),
  );
});

test('every planned report has dates that Amazon accepts', () => {
  fc.assert(
    fc.property(firstImports, ({ history, reports }) => {
      for (const { unit, range } of reports) {
        const definition = {
          periods: [{ datePeriod: { startDate: range.start, endDate: range.end } }],
          query: {
            fields: [
              unit === 'month' ? 'month.value' : 'date.value',
              'campaign.id',
              'metric.clicks',
            ],
          },
        };

        expect(() => validateReportDefinition(definition, history.end)).not.toThrow();
      }
    }),
  );
});

test.each([
  { ageHours: 23, isRequested: false },
  { ageHours: 24, isRequested: true },
])(
  'an incomplete report is requested again after $ageHours hours: $isRequested',
  ({ ageHours, isRequested }) => {
    const timeZone = 'Europe/Paris';
    const spec = getRecentSpec('campaigns', [timeZone]);
    const job = {
      key: getReportKey(spec),
      spec,
      status: 'failed',
      detail: 'incomplete',
      dueAtMs: Date.UTC(2027, 0),
    };
    const marketplaces = [{ timeZone, missingRanges: [], collectedReportIds: [] }];
    const demand = {
      tableName: 'campaigns',
      marketplaces,
      nowMs: job.dueAtMs + ageHours * HOUR_MS,
    };

    const requests = listReportRequests(demand, [job], HOUR_MS);

    expect(requests.some(({ key }) => key === job.key)).toBe(isRequested);
  },
);
