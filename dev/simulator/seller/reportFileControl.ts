import { Router } from 'express';
import { z } from 'zod';
import type { Simulator } from '../simulator';
import { getReportState } from './reportState';

const reportFileSchema = z.object({
  reportType: z.string(),
  contentType: z.string(),
  bodyBase64: z.string(),
});

export function createReportFileControl(simulator: Simulator): Router {
  return Router().post('/report-file', (request, response) => {
    const { reportType, contentType, bodyBase64 } = reportFileSchema.parse(request.body);
    const file = { contentType, body: Buffer.from(bodyBase64, 'base64') };
    getReportState(simulator).forcedFiles.set(reportType, file);
    response.json({});
  });
}
