import { setTimeout as delay } from 'node:timers/promises';
import { Router, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import { defineScenarioState, type Simulator } from './simulator';

const forcedReplySchema = z.object({
  path: z.string(),
  status: z.int().optional(),
  headers: z.record(z.string(), z.coerce.string()).default({}),
  body: z.string().default(''),
  delayMs: z.number().default(0),
  /** Handles the request, sends half of the real body and drops the connection. */
  isTruncated: z.boolean().optional(),
  times: z.int().positive().optional(),
});

export type ForcedReply = z.input<typeof forcedReplySchema>;
export type RecordedCall = { method: string; path: string; query: string; status: number | null };

const getState = defineScenarioState(() => ({
  calls: [] as RecordedCall[],
  forcedReplies: [] as z.output<typeof forcedReplySchema>[],
}));

function truncateResponse(response: Response): void {
  response.end = (body?: unknown) => {
    const bytes = Buffer.from((body ?? '') as string | Buffer);
    response.write(bytes.subarray(0, bytes.length / 2), () => response.destroy());
    return response;
  };
}

/** Records each API request, and applies the newest forced reply that matches it. */
export function interceptApiRequests(simulator: Simulator): RequestHandler {
  return async (request, response, next) => {
    const { calls, forcedReplies } = getState(simulator);
    const query = decodeURIComponent(request.url.slice(request.path.length));
    const call: RecordedCall = { method: request.method, path: request.path, query, status: null };
    calls.push(call);
    response.on('finish', () => {
      call.status = response.statusCode;
    });

    const reply = forcedReplies.findLast(
      ({ path, times }) => times !== 0 && `${call.path}${query}`.includes(path),
    );
    if (!reply) return next();
    if (reply.times !== undefined) reply.times -= 1;
    await delay(reply.delayMs, undefined, { ref: false });
    if (reply.isTruncated) truncateResponse(response);
    if (reply.status === undefined) return next();
    response.status(reply.status).type('json').set(reply.headers).end(reply.body);
  };
}

export function createInterceptionControl(simulator: Simulator): Router {
  return Router()
    .get('/calls', (_request, response) => {
      response.json(getState(simulator).calls);
    })
    .post('/reply', (request, response) => {
      getState(simulator).forcedReplies.push(forcedReplySchema.parse(request.body));
      response.json({});
    })
    .delete('/reply', (_request, response) => {
      getState(simulator).forcedReplies = [];
      response.json({});
    });
}
