import { expect } from 'vitest';
import { enqueueReports } from '../../backend/src/services/reports/enqueueReports';
import { DE, SELLER_ID, YESTERDAY, createAdDay } from '../support/adsScenario';
import { test } from './adsPhone';

const adDays = [createAdDay(YESTERDAY, '1.80'), createAdDay('2025-06-01', '0.20')];

/** Runs one poll at the end of each step, with the app closed. */
async function pollInSteps(stack, stepCount: number, stepMinutes: number) {
  for (let index = 0; index < stepCount; index += 1) {
    await stack.control.jumpClock(stepMinutes - 1);
    await stack.control.advanceClock(1);
  }
}

function forceFailedReport(stack, failureCode: string, times?: number) {
  const report = { reportId: 'r1', status: 'FAILED', failureCode };
  const body = JSON.stringify({ error: null, success: [{ index: 0, report }] });
  return stack.control.forceReply({ path: 'retrieve/reports', status: 207, body, times });
}

test('the import goes on while the app is closed', async ({ stack, ads }) => {
  await ads.connect({ adDays, reportMinutes: 30 });
  expect((await ads.syncReports()).importPercent).toBe(0);

  await pollInSteps(stack, 9, 31);
  const status = await ads.syncReports();

  expect(status.importPercent).toBeNull();
  expect((await ads.readTotal('allTime')).spendMinor).toBe(200);
});

test('a report that outlasts the access token by hours is created once and imported', async ({
  stack,
  ads,
}) => {
  await ads.connect({ adDays, reportMinutes: 180 });
  await ads.syncReports();

  await pollInSteps(stack, 5, 35);
  await ads.syncReports();
  expect(await stack.control.listCalls('create/reports')).toHaveLength(1);

  await stack.control.jumpClock(5);
  await ads.syncReports();
  expect((await ads.readTotal('yesterday')).spendMinor).toBe(180);
});

test('the import survives a day of 429s', async ({ stack, ads }) => {
  await ads.connect({ adDays });
  await stack.control.forceReply({ path: 'create/reports', status: 429 });
  await ads.syncReports();

  await pollInSteps(stack, 12, 120);
  expect(await ads.syncReports()).toMatchObject({ isDelayed: true, hasFailedReport: false });

  await stack.control.clearReplies();
  await pollInSteps(stack, 1, 16);
  await ads.syncReports();
  expect((await ads.readTotal('allTime')).spendMinor).toBe(200);
});

test('429s slow the requests down to one in 15 minutes', async ({ stack, ads }) => {
  await ads.connect();
  await stack.control.forceReply({ path: 'create/reports', status: 429 });
  await ads.syncReports();
  await pollInSteps(stack, 10, 16);
  const callCount = (await stack.control.listCalls('create/reports')).length;

  await stack.control.advanceClock(20);

  expect(await stack.control.listCalls('create/reports')).toHaveLength(callCount + 1);
});

test('a running report is kept through a day of throttled status checks', async ({
  stack,
  ads,
}) => {
  await ads.connect({ adDays, reportMinutes: 10 });
  await ads.syncReports();
  await stack.control.forceReply({ path: 'retrieve/reports', status: 429 });
  await pollInSteps(stack, 4, 360);

  await stack.control.clearReplies();
  await stack.control.jumpClock(15);
  await ads.syncReports();

  expect((await ads.readTotal('last7')).spendMinor).toBe(180);
});

test('the oldest day, queued at 23:59, is clamped when it is sent at 00:01', async ({
  stack,
  ads,
}) => {
  await ads.connect({ now: '2027-01-07T22:59:00Z' });
  await stack.control.forceReply({ path: 'create/reports', status: 429, times: 1 });
  await ads.syncReports();

  await stack.control.jumpClock(2);
  await ads.syncReports();

  expect((await ads.readTotal('allTime')).coveredRange).toEqual({
    start: '2025-01-09',
    end: '2027-01-08',
  });
});

test('a report that Amazon finds too large is requested in halves', async ({ stack, ads }) => {
  await ads.connect({
    adDays: [createAdDay(YESTERDAY, '1.80'), createAdDay('2026-11-15', '0.20')],
  });
  await forceFailedReport(stack, '002', 1);

  const status = await ads.syncReports();

  expect(status.hasFailedReport).toBe(false);
  expect((await ads.readTotal('last90')).spendMinor).toBe(200);
});

test('a report that fails three times is reported, and requested again an hour later', async ({
  stack,
  ads,
}) => {
  await ads.connect({ adDays });
  await forceFailedReport(stack, '001');
  await ads.syncReports('products');
  await stack.control.advanceClock(4);
  expect((await ads.syncReports('products')).hasFailedReport).toBe(true);

  await stack.control.clearReplies();
  await stack.control.jumpClock(60);

  expect(await ads.syncReports('products')).toMatchObject({
    hasFailedReport: false,
    nextCheckInMs: null,
  });
});

test('an unreadable file stays unknown until its report has been made again', async ({
  stack,
  ads,
}) => {
  await ads.connect({ adDays });
  await stack.control.forceReply({ path: '?expires=', status: 200, body: 'not gzip', times: 1 });
  await expect(ads.syncReports('products')).rejects.toMatchObject({ code: 'unexpected_response' });
  expect((await ads.readProducts('yesterday')).products).toBeNull();

  await stack.control.jumpClock(1);
  await ads.syncReports('products');

  expect((await ads.readProducts('yesterday')).products).toMatchObject([{ spendMinor: 180 }]);
});

test('a report that hangs for six hours is deleted, which frees its slot', async ({
  stack,
  ads,
}) => {
  await ads.connect({ adDays, reportMinutes: 10_000 });
  await ads.syncReports('products');
  await stack.control.addRows({ reportMinutes: 0 });

  await pollInSteps(stack, 2, 361);
  await ads.syncReports('products');

  expect((await ads.readProducts('yesterday')).products).toMatchObject([{ spendMinor: 180 }]);
});

test('concurrent syncs create a report once', async ({ stack, phone, ads }) => {
  await ads.connect({ reportMinutes: 10 });
  await stack.control.forceReply({ path: 'create/reports', delayMs: 500 });
  const request = {
    sellerId: SELLER_ID,
    tableName: 'campaigns',
    marketplaces: [{ marketplaceId: DE, missingRanges: [], collectedReportIds: [] }],
  };

  const firstSync = phone.callOperation('requestAdReports', request);
  await expect
    .poll(() => stack.control.listCalls('create/reports'), { timeout: 20_000 })
    .toHaveLength(1);
  await Promise.all([firstSync, phone.callOperation('requestAdReports', request)]);

  expect(await stack.control.listCalls('create/reports')).toHaveLength(1);
});

test('an import resumes with its running report after ads are reconnected', async ({
  stack,
  phone,
  ads,
}) => {
  await ads.connect({ adDays, reportMinutes: 10 });
  await ads.syncReports();
  await stack.control.revokeGrant(SELLER_ID, 'ads');
  await pollInSteps(stack, 2, 10);
  await expect(ads.syncReports()).rejects.toMatchObject({ code: 'ads_revoked' });

  await phone.connectAds(SELLER_ID);
  await ads.syncReports();

  expect((await ads.readTotal('yesterday')).spendMinor).toBe(180);
});

test('a deleted account gets no queue', async ({ stack }) => {
  await stack.control.loadScenario({});

  await enqueueReports(await stack.createContext(), { queueId: 'queue', sellerId: SELLER_ID }, [
    { key: 'report', spec: {}, priority: 0 },
  ]);

  expect((await stack.firestore.collection('reportQueues').get()).size).toBe(0);
});
