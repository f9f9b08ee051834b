import { serverFeaturesSchema } from '../../core/contracts/session';
import { createPersistedStore } from './createPersistedStore';

/** The switches that the backend sends with every session. */
export const useServerFeaturesStore = createPersistedStore('serverFeatures', serverFeaturesSchema, {
  isLeaderboardEnabled: false,
});
