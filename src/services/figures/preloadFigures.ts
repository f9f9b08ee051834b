import type { Period } from '../../../core/periods';
import { getChannels } from '../../stores/accountsStore';
import { queryClient } from '../queryClient';
import { getHistoryScope } from './dayRowTable';
import { preloadAdFigures } from './preloadAdFigures';
import { salesTable } from './salesTable';

/** Reads the stored rows for `period` ahead of a render, so that it shows figures in its first frame. */
export async function preloadFigures(period: Period): Promise<void> {
  const scope = getHistoryScope(period);
  const salesReads = getChannels().map((channel) =>
    queryClient.prefetchQuery(salesTable.getQueryOptions(channel, scope)),
  );
  await Promise.all([...salesReads, preloadAdFigures(scope)]);
}
