import { z } from 'zod';
import { dayRangeSchema } from '../../core/contracts/primitives';
import { PERIOD_PRESETS, type Period } from '../../core/periods';
import { createPersistedStore } from './createPersistedStore';

const periodSchema = z.union([
  z.object({ name: z.enum(PERIOD_PRESETS) }),
  z.object({ name: z.literal('custom'), range: dayRangeSchema }),
]);

export const usePeriodStore = createPersistedStore<{ period: Period }>(
  'period',
  z.object({ period: periodSchema }),
  {
    period: { name: 'today' },
  },
);
