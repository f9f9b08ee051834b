import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

export const useAlertSettingsStore = createPersistedStore('alertSettings', z.object({}), {});
