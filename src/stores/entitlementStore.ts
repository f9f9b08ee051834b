import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

export const useEntitlementStore = createPersistedStore('entitlement', z.object({}), {});
