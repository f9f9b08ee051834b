import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listDays } from '../../../../core/days';
import { getAmazonHistoryRange } from '../../../../core/periods';
import { validateReportDefinition } from '../../../../dev/simulator/ads/reportRequest';
import { getDayInZone } from '../../timeZones';
import { planAdReports } from './planAdReports';
import { resolveReportRange } from './reportSpecs';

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
