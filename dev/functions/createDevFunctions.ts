import { posix } from 'node:path';
import { onRequest } from 'firebase-functions/https';
import type { BackendContext } from '../../backend/src/context';
import { createFunctions } from '../../backend/src/createFunctions';
import { PORTS, type DevAddresses } from '../addresses';

async function clearEmulatorData(
  { firestore, auth }: BackendContext,
  projectId: string,
): Promise<void> {
  // The Auth emulator is shared, so only this project's users are deleted.
  const userReferences = await firestore.collection('users').listDocuments();
  if (userReferences.length > 0) await auth.deleteUsers(userReferences.map(({ id }) => id));
  const documentsUrl = `http://127.0.0.1:${PORTS.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(documentsUrl, { method: 'DELETE' });
  if (!response.ok) throw new Error(`clearing Firestore returned HTTP ${response.status}`);
}

/** The production functions, plus the endpoint through which the simulator drives them. */
export function createDevFunctions(
  addresses: DevAddresses,
  createContext: () => Promise<BackendContext>,
) {
  const devControl = onRequest({ timeoutSeconds: 540 }, async (request, response) => {
    const action = posix.basename(request.path);
    if (action === 'reset')
      await clearEmulatorData(await createContext(), addresses.firestoreProjectId);
    response.sendStatus(204);
  });
  return { ...createFunctions({ secrets: [], createContext }), devControl };
}
