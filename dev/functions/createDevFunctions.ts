import { posix } from 'node:path';
import { onRequest } from 'firebase-functions/https';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import type { BackendContext } from '../../backend/src/context';
import { createFunctions } from '../../backend/src/createFunctions';
import { pollAccount } from '../../backend/src/services/polling/pollAccount';
import { runPollTick } from '../../backend/src/services/polling/runPollTick';
import { PORTS, type DevAddresses } from '../addresses';

const MAX_CONCURRENT_POLLS = 20;

async function clearFirestore(projectId: string): Promise<void> {
  const documentsUrl = `http://127.0.0.1:${PORTS.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(documentsUrl, { method: 'DELETE' });
  if (!response.ok) throw new Error(`clearing Firestore returned HTTP ${response.status}`);
}

async function clearEmulatorData(
  { firestore, auth }: BackendContext,
  projectId: string,
): Promise<void> {
  // The Auth emulator is shared, so only this project's users are deleted.
  const userReferences = await firestore.collection('users').listDocuments();
  if (userReferences.length > 0) await auth.deleteUsers(userReferences.map(({ id }) => id));
  // The emulator aborts this when a function that is still running holds a lock.
  await pRetry(() => clearFirestore(projectId), { retries: 3, minTimeout: 0 });
}

/** Runs one tick without job documents, and resolves when all of its polls have ended. */
export function runDirectTick(context: BackendContext): Promise<void> {
  const limit = pLimit(MAX_CONCURRENT_POLLS);
  return runPollTick(context, context.getNowMs(), (sellerIds, tickMs) =>
    Promise.all(sellerIds.map((sellerId) => limit(pollAccount, context, sellerId, tickMs))),
  );
}

/** The production functions, plus the endpoint through which the simulator drives them. */
export function createDevFunctions(
  addresses: DevAddresses,
  createContext: () => Promise<BackendContext>,
) {
  const functions = createFunctions({ secrets: [], createContext });
  const actions = new Map<string, (context: BackendContext) => unknown>([
    ['reset', (context) => clearEmulatorData(context, addresses.firestoreProjectId)],
    ['poll', runDirectTick],
    // The production path: job documents, each of which triggers `pollJob`.
    [
      'schedule',
      ({ getNowMs }) =>
        functions.pollTick.run({ scheduleTime: new Date(getNowMs()).toISOString() }),
    ],
  ]);
  const devControl = onRequest({ timeoutSeconds: 540 }, async (request, response) => {
    // A HEAD request only asks whether the emulator has loaded the functions.
    if (request.method === 'HEAD') return void response.sendStatus(204);
    const runAction = actions.get(posix.basename(request.path));
    await runAction?.(await createContext());
    response.sendStatus(runAction ? 204 : 404);
  });
  return { ...functions, devControl };
}
