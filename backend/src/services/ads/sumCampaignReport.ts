import Big from 'big.js';
import {
  SETTLED_AGE_DAY_COUNT,
  type AdRow,
  type ReportedDays,
} from '../../../../core/contracts/ads';
import { getDayDifference, getEarlierDay, listDays, type Day } from '../../../../core/days';
import { getMarketplace, type MarketplaceId } from '../../../../core/marketplaces';
import { convertToMinor, type Currency } from '../../../../core/money';
import { readReportRows, type AdReportRow } from '../../amazon/ads/reportRows';
import type { FinishedReport } from './finishedReport';

const ZERO_SUM = {
  spend: new Big(0),
  adSales: new Big(0),
  adOrderCount: 0,
  clickCount: 0,
  impressionCount: 0,
  hasUnknownSpend: false,
};
type DaySum = typeof ZERO_SUM;

function addRow(sum: DaySum, row: AdReportRow): DaySum {
  return {
    spend: sum.spend.plus(row.spend ?? 0),
    adSales: sum.adSales.plus(row.adSales),
    adOrderCount: sum.adOrderCount + row.adOrderCount,
    clickCount: sum.clickCount + row.clickCount,
    impressionCount: sum.impressionCount + row.impressionCount,
    hasUnknownSpend: sum.hasUnknownSpend || row.spend === null,
  };
}

function convertToAdRow(sum: DaySum, currency: Currency, ageDayCount: number): AdRow {
  // A day with a null cost stays partial for as long as a later report could fill it in.
  const isIncomplete = sum.hasUnknownSpend && ageDayCount < SETTLED_AGE_DAY_COUNT;
  return [
    convertToMinor(sum.spend, currency),
    convertToMinor(sum.adSales, currency),
    Math.round(sum.adOrderCount),
    Math.round(sum.clickCount),
    Math.round(sum.impressionCount),
    isIncomplete ? 0 : ageDayCount,
  ];
}

/** Adds the file's rows exactly, and rounds once for each marketplace and day. */
export async function sumCampaignReport({
  partUrls,
  range,
  marketplaces,
}: FinishedReport): Promise<ReportedDays[]> {
  const sumsByMarketplace = new Map<MarketplaceId, Map<Day, DaySum>>(
    marketplaces.map(({ marketplaceId }) => [marketplaceId, new Map()]),
  );
  await readReportRows(partUrls, (row) => {
    const day = row.bucketName;
    const sums = sumsByMarketplace.get(row.marketplace.id);
    if (range.start <= day && day <= range.end)
      sums?.set(day, addRow(sums.get(day) ?? ZERO_SUM, row));
  });

  return marketplaces.map(({ marketplaceId, requestDay }) => {
    const sums = sumsByMarketplace.get(marketplaceId);
    const { currency } = getMarketplace(marketplaceId);
    const rows = listDays({ start: range.start, end: getEarlierDay(range.end, requestDay) }).map(
      (day) =>
        convertToAdRow(sums?.get(day) ?? ZERO_SUM, currency, getDayDifference(day, requestDay)),
    );
    return { marketplaceId, isListed: Boolean(sums?.size), start: range.start, rows };
  });
}
