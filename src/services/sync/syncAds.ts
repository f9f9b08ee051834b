import type { Channel } from '../../../core/channels';
import type { AdTableName } from '../../../core/contracts/ads';
import type { ResponseOf } from '../../../core/contracts/operations';
import { getErrorCode } from '../../../core/errors';
import { getChannels } from '../../stores/accountsStore';
import { findAdsConnection } from '../../stores/adsConnectionsStore';
import { callBackendInBackground } from '../api/backend';
import { writeEstimates } from '../figures/adsTable';
import { addCollectedReport, readCollectedReports } from '../figures/collectedAdReports';
import { AD_IMPORTERS } from './adImporters';
import { createAccountLock } from './createAccountLock';

type AdImportStatus = ResponseOf<'requestAdReports'>;

const runExclusively = createAccountLock();

function listProfileChannels(sellerId: string): Channel[] {
  const marketplaceIds = findAdsConnection(sellerId)?.marketplaceIds ?? [];
  return getChannels().filter(
    (channel) => channel.sellerId === sellerId && marketplaceIds.includes(channel.marketplace.id),
  );
}

/** Stores today's budget usage, and returns the marketplaces that gave none. */
export async function syncAdEstimates(sellerId: string) {
  const { estimates, failures, fetchedAtMs } = await callBackendInBackground('estimateAdSpend', {
    sellerId,
  });
  const readings = listProfileChannels(sellerId).flatMap((channel) => {
    const estimate = estimates.find(
      ({ marketplaceId }) => marketplaceId === channel.marketplace.id,
    );
    return estimate ? { channel, estimate } : [];
  });
  await writeEstimates(sellerId, readings, fetchedAtMs);
  return failures;
}

async function requestReports(sellerId: string, tableName: AdTableName): Promise<AdImportStatus> {
  const { idsByMarketplace } = await readCollectedReports(sellerId, tableName);
  const marketplaces = await Promise.all(
    listProfileChannels(sellerId).map(async (channel) => {
      const marketplaceId = channel.marketplace.id;
      const { missingRanges, hasRecentRows } = await AD_IMPORTERS[tableName].inspectRows(channel);
      // Rows that were lost to corruption make their report count as not collected.
      const collectedReportIds = hasRecentRows ? (idsByMarketplace[marketplaceId] ?? []) : [];
      return { marketplaceId, missingRanges, collectedReportIds };
    }),
  );
  return callBackendInBackground('requestAdReports', { sellerId, tableName, marketplaces });
}

async function collectReport(
  sellerId: string,
  tableName: AdTableName,
  reportId: string,
): Promise<void> {
  const channels = listProfileChannels(sellerId);
  const { isRecent, requestedAtMs } = await AD_IMPORTERS[tableName].importReport(
    { sellerId, reportId },
    channels,
  );
  if (!isRecent) return;
  const marketplaceIds = channels.map(({ marketplace }) => marketplace.id);
  await addCollectedReport(sellerId, tableName, { reportId, requestedAtMs, marketplaceIds });
}

/** A report that cannot be collected holds up no other. Its error is thrown at the end. */
async function importReadyReports(
  sellerId: string,
  tableName: AdTableName,
): Promise<AdImportStatus> {
  const attemptedIds = new Set<string>();
  const errors: unknown[] = [];
  for (;;) {
    const status = await requestReports(sellerId, tableName);
    const reportIds = status.readyReportIds.filter((reportId) => !attemptedIds.has(reportId));
    if (reportIds.length === 0 && errors.length > 0) throw errors[0];
    if (reportIds.length === 0) return status;

    for (const reportId of reportIds) {
      attemptedIds.add(reportId);
      await collectReport(sellerId, tableName, reportId).catch((error: unknown) => {
        // `invalid_request` means that another phone has just had the report replaced.
        if (getErrorCode(error) !== 'invalid_request') errors.push(error);
      });
    }
  }
}

/** Asks for the reports that the phone lacks and stores the finished ones, one sync at a time. */
export function syncAdReports(sellerId: string, tableName: AdTableName): Promise<AdImportStatus> {
  return runExclusively(sellerId, () => importReadyReports(sellerId, tableName));
}
