export const PROJECT_ID = 'demo-soldbell';

/** The emulator ports repeat test/emulator/firebase.json. */
export const PORTS = { app: 8081, simulator: 4600, functions: 5001, firestore: 8080, auth: 9099 };

export type DevAddresses = {
  host: string;
  appUrl: string;
  simulatorUrl: string;
  functionsUrl: string;
  /** Parallel tests share the Firestore emulator, each under its own project id. */
  firestoreProjectId: string;
};

export function getDefaultAddresses(host = 'localhost'): DevAddresses {
  return {
    host,
    // Sign-in needs WebCrypto, which browsers offer over plain HTTP only on localhost.
    appUrl: `http://localhost:${PORTS.app}`,
    simulatorUrl: `http://${host}:${PORTS.simulator}`,
    functionsUrl: `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`,
    firestoreProjectId: PROJECT_ID,
  };
}
