import type { Period } from '../../core/periods';
import { preloadFigures } from '../services/figures/preloadFigures';
import { usePeriodStore } from '../stores/periodStore';

let latestSelection: Period | undefined;

/** Switches once the period's rows are in memory, so that no frame shows it without figures. */
export async function selectPeriod(period: Period): Promise<void> {
  latestSelection = period;
  await preloadFigures(period);
  if (latestSelection === period) usePeriodStore.setState({ period });
}

export function usePeriod(): Period {
  return usePeriodStore((state) => state.period);
}
