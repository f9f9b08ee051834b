import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

export const usePrivacyStore = createPersistedStore('privacy', z.object({}), {});
