import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Router } from 'express';
import { sendFileHostError } from '../httpError';
import type { Simulator } from '../simulator';
import { getReportState } from './reportState';

const compress = promisify(gzip);

/** The file host behind presigned URLs. */
export function createSellerReportFiles(simulator: Simulator): Router {
  return Router().get('/seller/:signature', async (request, response) => {
    if (request.get('authorization') || request.get('x-amz-access-token')) {
      return sendFileHostError(response, 400, 'InvalidArgument');
    }
    const download = getReportState(simulator).downloads.get(request.params.signature);
    if (!download || download.expiresAtMs < simulator.getNowMs()) {
      return sendFileHostError(response, 403, 'AccessDenied');
    }
    const { file, isGzipped } = download;
    // Unlike Express's `set`, `setHeader` adds no charset.
    response.setHeader('Content-Type', file.contentType).setHeader('Content-Encoding', 'identity');
    response.end(isGzipped ? await compress(file.body) : file.body);
  });
}
