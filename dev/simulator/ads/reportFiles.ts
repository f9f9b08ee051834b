import { gzipSync } from 'node:zlib';
import { Router } from 'express';
import { stringify } from 'lossless-json';
import { sendFileHostError } from '../httpError';
import { defineScenarioState, type Simulator } from '../simulator';
import { MINUTE_MS } from '../time';

const PART_ROW_COUNT = 2000;
const URL_LIFETIME_MS = 2 * MINUTE_MS;

const getPartsByReportId = defineScenarioState(() => new Map<string, Buffer[]>());

export function storeReportFile(simulator: Simulator, reportId: string, rows: object[]): void {
  const partCount = Math.max(1, Math.ceil(rows.length / PART_ROW_COUNT));
  const parts = Array.from({ length: partCount }, (_, index) =>
    gzipSync(stringify(rows.slice(index * PART_ROW_COUNT, (index + 1) * PART_ROW_COUNT)) ?? ''),
  );
  getPartsByReportId(simulator).set(reportId, parts);
}

/** Each call signs new URLs. */
export function listReportParts(simulator: Simulator, reportId: string) {
  const expiresAtMs = simulator.getNowMs() + URL_LIFETIME_MS;
  return getPartsByReportId(simulator)
    .get(reportId)
    ?.map((part, index) => ({
      url: `${simulator.url}/files/ads/${reportId}/${index}?expires=${expiresAtMs}`,
      sizeInBytes: part.length,
      urlExpirationDateTime: new Date(expiresAtMs).toISOString(),
    }));
}

export function createAdsReportFiles(simulator: Simulator): Router {
  return Router().get('/ads/:reportId/:partIndex', (request, response) => {
    const { reportId, partIndex } = request.params;
    const part = getPartsByReportId(simulator).get(reportId)?.[Number(partIndex)];
    const isSignatureValid = simulator.getNowMs() <= Number(request.query.expires);

    if (request.get('Authorization')) sendFileHostError(response, 400, 'InvalidArgument');
    else if (!isSignatureValid) sendFileHostError(response, 403, 'AccessDenied');
    else if (!part) sendFileHostError(response, 404, 'NoSuchKey');
    else response.type('application/octet-stream').send(part);
  });
}
