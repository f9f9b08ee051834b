import { onCall, onRequest, type HttpsOptions } from 'firebase-functions/https';
import type { BackendContext } from './context';
import { dispatchOperation } from './routes/dispatchOperation';
import { handleOauthRequest } from './routes/oauthRoutes';

export type BackendServices = {
  secrets: HttpsOptions['secrets'];
  createContext: () => Promise<BackendContext>;
};

export function createFunctions({ secrets, createContext }: BackendServices) {
  return {
    // One callable serves every operation, so one warm instance answers the whole app.
    api: onCall({ secrets, memory: '512MiB', timeoutSeconds: 300 }, async (request, response) =>
      dispatchOperation(await createContext(), request, response),
    ),
    oauth: onRequest({ secrets }, async (request, response) =>
      handleOauthRequest(await createContext(), request, response),
    ),
  };
}
