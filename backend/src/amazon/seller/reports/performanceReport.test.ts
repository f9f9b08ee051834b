import { expect, test } from 'vitest';
import { createReportFile } from '../../../../../test/support/reportFiles';
import { readPerformanceReport } from './performanceReport';

const marketplaceId = 'A1F83G8C2ARO7P';

const readReport = (json: string) =>
  readPerformanceReport(createReportFile(json, 'application/json'), [marketplaceId]);

test.each([
  ['NORMAL', 'GREAT', 200, 'normal'],
  ['NORMAL', 'GREAT', 199, 'at_risk'],
  ['NORMAL', 'GREAT', 100, 'at_risk'],
  ['NORMAL', 'GREAT', 99, 'critical'],
  ['NORMAL', 'GREAT', 0, 'critical'],
  ['NORMAL', 'WARNED', 248, 'at_risk'],
  ['AT_RISK', 'GREAT', 248, 'at_risk'],
  ['UNDER_REVIEW', 'GREAT', 248, 'at_risk'],
  ['DEACTIVATED', 'GREAT', 248, 'critical'],
  ['SUSPENDED', 'WARNED', 150, 'critical'],
  ['NORMAL', null, null, 'normal'],
])('%s, %s and a score of %s is %s', async (accountStatus, ahrStatus, ahrScore, status) => {
  const report = {
    accountStatuses: [{ marketplaceId, status: accountStatus }],
    performanceMetrics: [{ marketplaceId, accountHealthRating: { ahrStatus, ahrScore } }],
  };

  expect(await readReport(JSON.stringify(report))).toEqual([
    { marketplaceId, rating: ahrScore, status },
  ]);
});

test.each([
  ['{}', 'empty_file'],
  ['<Error/>', 'corrupt_file'],
])('the file %s is refused as %s', async (json, cause) => {
  await expect(readReport(json)).rejects.toMatchObject({ failure: { cause } });
});
