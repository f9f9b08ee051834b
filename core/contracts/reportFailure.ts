import { z } from 'zod';

/** After decompression. A month of 300,000 order rows takes about 120 MB. */
export const MAX_REPORT_MEGABYTES = 250;

const REPORT_FAILURE_CAUSES = [
  'amazon_rejected',
  'amazon_unavailable',
  'deadline_exceeded',
  'fatal',
  'cancelled',
  'range_exceeded',
  'too_large',
  'corrupt_file',
  'empty_file',
  'unknown_charset',
  'missing_column',
  'invalid_value',
] as const;

/** Why a Selling Partner report gave no figures. It never quotes the file's content. */
export const reportFailureSchema = z.object({
  cause: z.enum(REPORT_FAILURE_CAUSES),
  columnName: z.string().optional(),
  lineNumber: z.int().optional(),
});
export type ReportFailure = z.infer<typeof reportFailureSchema>;
