import { getDefaultAddresses } from '../addresses';
import { createDevContext } from './createDevContext';
import { createDevFunctions } from './createDevFunctions';
import { initializeEmulatorApp } from './emulatorApp';

initializeEmulatorApp();

const addresses = getDefaultAddresses(process.env.SOLDBELL_DEV_HOST);

export const { api, oauth, devControl } = createDevFunctions(addresses, () =>
  createDevContext(addresses),
);
