import { Router } from 'express';
import { z } from 'zod';
import { HttpError } from '../httpError';
import { defineScenarioState, type Simulator } from '../simulator';

const LOCAL_TOKEN_PATTERN = /^local-/;

const sendSchema = z.object({
  token: z.string(),
  message: z.looseObject({
    id: z.string(),
    kind: z.enum(['sale', 'spend', 'health', 'reconnect']),
    title: z.string(),
    body: z.string(),
    sound: z.string(),
    /** Null leaves the app icon's badge as it is. */
    badge: z.int().nullable().default(null),
  }),
});
const permissionSchema = z.object({ permission: z.enum(['granted', 'denied']) });
const badgeSchema = z.object({ count: z.int().nonnegative() });

export type RecordedPush = z.output<typeof sendSchema>['message'] & { token: string };

const getState = defineScenarioState(() => ({
  pushes: [] as RecordedPush[],
  permission: 'granted',
  permissionRequestCount: 0,
  badgeCount: 0,
}));

/** Simulates the push vendor, and the phone's notification settings and app icon. */
export function createPushControl(simulator: Simulator): Router {
  return Router()
    .get('/pushes', (_request, response) => {
      response.json(getState(simulator).pushes);
    })
    .post('/pushes', (request, response) => {
      const { token, message } = sendSchema.parse(request.body);
      if (!LOCAL_TOKEN_PATTERN.test(token))
        throw new HttpError(410, { error: 'token is not registered' });
      const { pushes, permission } = getState(simulator);
      pushes.push({ ...message, token });
      if (permission === 'granted')
        simulator.events.emit('message', 'push', { ...message, token, wasTapped: false });
      response.json({});
    })
    .post('/pushes/:id/tap', (request, response) => {
      const push = getState(simulator).pushes.find(({ id }) => id === request.params.id);
      if (!push) throw new HttpError(404, { error: 'no push has this id' });
      simulator.events.emit('message', 'push', { ...push, wasTapped: true });
      response.json({});
    })
    .get('/push-permission', (_request, response) => {
      const { permission, permissionRequestCount } = getState(simulator);
      response.json({ permission, requestCount: permissionRequestCount });
    })
    .post('/push-permission', (request, response) => {
      getState(simulator).permission = permissionSchema.parse(request.body).permission;
      response.json({});
    })
    .post('/push-permission/request', (_request, response) => {
      getState(simulator).permissionRequestCount += 1;
      response.json({ permission: getState(simulator).permission });
    })
    .get('/badge', (_request, response) => {
      response.json({ count: getState(simulator).badgeCount });
    })
    .post('/badge', (request, response) => {
      getState(simulator).badgeCount = badgeSchema.parse(request.body).count;
      response.json({});
    })
    .get('/sale.wav', (_request, response) => response.sendFile('sale.wav', { root: 'assets' }));
}
