import { getDefaultAddresses } from '../addresses';
import { createDevContext } from './createDevContext';
import { createDevFunctions } from './createDevFunctions';
import { initializeEmulatorApp } from './emulatorApp';

initializeEmulatorApp();

const addresses = getDefaultAddresses(process.env.SOLDBELL_DEV_HOST);

// The emulator never fires a schedule, so `devControl` runs the ticks in place of `pollTick`.
export const { api, oauth, pollJob, devControl } = createDevFunctions(addresses, () =>
  createDevContext(addresses),
);
