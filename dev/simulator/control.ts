import { Router } from 'express';
import { z } from 'zod';
import { revokeGrants } from './auth/grants';
import type { Simulator } from './simulator';
import { MINUTE_MS } from './time';

const advanceSchema = z.object({
  minutes: z.number().nonnegative(),
  poll: z.boolean().default(true),
});
const revokeSchema = z.object({
  sellerId: z.string(),
  grant: z.enum(['seller', 'ads']).default('seller'),
});

/** Moves the clock. With `poll`, runs the backend's polling job at each minute on the way. */
export async function advanceClock(
  simulator: Simulator,
  minutes: number,
  poll = true,
): Promise<void> {
  const stepMinutes = poll ? 1 : minutes;
  for (let remaining = minutes; remaining > 0; remaining -= stepMinutes) {
    simulator.setClockOffset(
      simulator.clockOffsetMs + Math.round(Math.min(stepMinutes, remaining) * MINUTE_MS),
    );
    if (poll) await simulator.callDevBackend('poll');
  }
}

export function createControlApi(simulator: Simulator): Router {
  return Router()
    .put('/scenario', async (request, response) => {
      await simulator.callDevBackend('reset');
      simulator.loadScenario(request.body);
      response.json({});
    })
    .post('/scenario', (request, response) => {
      simulator.addScenario(request.body);
      response.json({});
    })
    .post('/advance', async (request, response) => {
      const { minutes, poll } = advanceSchema.parse(request.body);
      await advanceClock(simulator, minutes, poll);
      response.json({ now: new Date(simulator.getNowMs()).toISOString() });
    })
    .post('/revoke', (request, response) => {
      const { sellerId, grant } = revokeSchema.parse(request.body);
      revokeGrants(simulator, grant, sellerId);
      response.json({});
    })
    .get('/clock', (_request, response) => {
      response.json({ offsetMs: simulator.clockOffsetMs });
    })
    .get('/events', (_request, response) => {
      const sendEvent = (name: string, data: unknown) =>
        response.write(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
      response.writeHead(200, { 'Content-Type': 'text/event-stream', 'Cache-Control': 'no-store' });
      sendEvent('clock', { offsetMs: simulator.clockOffsetMs });
      simulator.events.on('message', sendEvent);
      response.on('close', () => simulator.events.off('message', sendEvent));
    });
}
