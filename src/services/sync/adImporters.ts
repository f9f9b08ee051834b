import { findAdRow, listUnsettledRanges } from '../../../core/adRows';
import type { Channel } from '../../../core/channels';
import type { AdTableName } from '../../../core/contracts/ads';
import { addDays, listYears, type Day, type DayRange } from '../../../core/days';
import { getAmazonHistoryRange } from '../../../core/periods';
import { listMissingMonths } from '../../../core/productAdSpend';
import { MINUTE_MS } from '../../../core/time';
import { callBackendInBackground } from '../api/backend';
import { adsTable, writeReportedDays } from '../figures/adsTable';
import { listStoredBucketNames, writeProductBuckets } from '../figures/productAdsTable';

/** The backend's own timeout: a large seller's report takes most of a minute to sum. */
const COLLECT_OPTIONS = { timeoutMs: 5 * MINUTE_MS };

type ReportReference = { sellerId: string; reportId: string };

/** What differs between importing campaign totals and product rows. */
type AdImporter = {
  /** Deriving the missing days from the stored rows is what resumes an import. */
  inspectRows: (channel: Channel) => Promise<{ missingRanges: DayRange[]; hasRecentRows: boolean }>;
  importReport: (
    reference: ReportReference,
    channels: Channel[],
  ) => Promise<{ isRecent: boolean; requestedAtMs: number }>;
};

/** A day that is in every recent report, however long the backend has kept that report. */
const getRecentSampleDay = ({ today }: Channel): Day => addDays(today, -30);

async function importProductPage(reference: ReportReference, channels: Channel[], end: Day | null) {
  const page = await callBackendInBackground(
    'collectProductReport',
    { ...reference, end },
    COLLECT_OPTIONS,
  );
  for (const channel of channels) {
    const buckets = page.buckets.filter(
      ({ marketplaceId }) => marketplaceId === channel.marketplace.id,
    );
    await writeProductBuckets(channel, buckets);
  }
  const { isRecent, requestedAtMs, remainingEnd } = page;
  return { isRecent, requestedAtMs, remainingEnd };
}

export const AD_IMPORTERS: Record<AdTableName, AdImporter> = {
  campaigns: {
    async inspectRows(channel) {
      const range = getAmazonHistoryRange(channel.today);
      const { series } = await adsTable.readSeries(channel, listYears(range));
      return {
        missingRanges: listUnsettledRanges(series, range),
        hasRecentRows: findAdRow(series, getRecentSampleDay(channel)) !== null,
      };
    },
    async importReport(reference, channels) {
      const report = await callBackendInBackground(
        'collectCampaignReport',
        reference,
        COLLECT_OPTIONS,
      );
      for (const reported of report.marketplaces) {
        const channel = channels.find(
          ({ marketplace }) => marketplace.id === reported.marketplaceId,
        );
        if (channel) await writeReportedDays(channel, reported, report);
      }
      return report;
    },
  },
  products: {
    async inspectRows(channel) {
      const storedNames = await listStoredBucketNames(channel);
      return {
        missingRanges: listMissingMonths(storedNames, channel.today),
        hasRecentRows: storedNames.has(getRecentSampleDay(channel)),
      };
    },
    async importReport(reference, channels) {
      let page = await importProductPage(reference, channels, null);
      while (page.remainingEnd !== null) {
        page = await importProductPage(reference, channels, page.remainingEnd);
      }
      return page;
    },
  },
};
