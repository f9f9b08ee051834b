import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest, type HttpsOptions } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import type { BackendContext } from './context';
import { POLL_JOB_PATH, createPollJobs } from './db/pollSchedule';
import { dispatchOperation } from './routes/dispatchOperation';
import { handleOauthRequest } from './routes/oauthRoutes';
import { POLL_TIMEOUT_SECONDS, runPollJob } from './services/polling/pollAccount';
import { runPollTick } from './services/polling/runPollTick';

// The open endpoints count requests per instance, so this also bounds their overall rate.
const MAX_HTTP_INSTANCES = 20;

type BackendServices = {
  secrets: HttpsOptions['secrets'];
  createContext: () => Promise<BackendContext>;
};

export function createFunctions({ secrets, createContext }: BackendServices) {
  return {
    // One callable serves every operation, so one warm instance answers the whole app.
    api: onCall(
      { secrets, memory: '512MiB', timeoutSeconds: 300, maxInstances: MAX_HTTP_INSTANCES },
      async (request, response) => dispatchOperation(await createContext(), request, response),
    ),
    oauth: onRequest({ secrets, maxInstances: MAX_HTTP_INSTANCES }, async (request, response) =>
      handleOauthRequest(await createContext(), request, response),
    ),
    pollTick: onSchedule(
      { schedule: '* * * * *', secrets, timeoutSeconds: 300 },
      async ({ scheduleTime }) => {
        const context = await createContext();
        await runPollTick(context, Date.parse(scheduleTime), (sellerIds, tickMs) =>
          createPollJobs(context.firestore, sellerIds, tickMs),
        );
      },
    ),
    // One invocation per account, so that a slow seller delays no other.
    pollJob: onDocumentCreated(
      { document: POLL_JOB_PATH, secrets, memory: '512MiB', timeoutSeconds: POLL_TIMEOUT_SECONDS },
      async ({ params }) =>
        runPollJob(await createContext(), params.sellerId, Number(params.tickMs)),
    ),
  };
}
