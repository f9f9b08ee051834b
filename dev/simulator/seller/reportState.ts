import { defineScenarioState } from '../simulator';

export type ReportFile = { contentType: string; body: Buffer };

export type SellerReport = {
  id: string;
  sellerId: string;
  reportType: string;
  marketplaceIds: string[];
  createdAtMs: number;
  /** Null for a report that ends as CANCELLED. */
  file: ReportFile | null;
  isGzipped: boolean;
};

export const getReportState = defineScenarioState(() => ({
  reports: new Map<string, SellerReport>(),
  /** By report type. */
  forcedFiles: new Map<string, ReportFile>(),
  /** By the signature in a presigned URL. */
  downloads: new Map<string, { file: ReportFile; isGzipped: boolean; expiresAtMs: number }>(),
}));
