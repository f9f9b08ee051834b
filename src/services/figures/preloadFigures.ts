import type { Period } from '../../../core/periods';
import { getChannels } from '../../stores/accountsStore';
import { queryClient } from '../queryClient';
import { getHistoryScope } from './dayRowTable';
import { preloadAdFigures } from './preloadAdFigures';
import { salesTable } from './salesTable';

export async function preloadSales(period: Period): Promise<void> {
  const scope = getHistoryScope(period);
  await Promise.all(
    getChannels().map((channel) =>
      queryClient.prefetchQuery(salesTable.getQueryOptions(channel, scope)),
    ),
  );
}

/** Reads the stored rows for `period` ahead of a render, so that its first frame has figures. */
export async function preloadFigures(period: Period): Promise<void> {
  await Promise.all([preloadSales(period), preloadAdFigures(getHistoryScope(period))]);
}
