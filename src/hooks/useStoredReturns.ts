import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Period } from '../../core/periods';
import { listNeededReports } from '../../core/returns/planUnitReports';
import {
  mergeProductReturns,
  summarizeReturns,
  type AccountReturns,
} from '../../core/returns/returnRates';
import { resolveReturnsScope, type ReturnsScope } from '../../core/returns/returnsScope';
import { getReturnsQueryOptions } from '../services/figures/returnsTable';
import { salesTable } from '../services/figures/salesTable';
import { useAccountsStore } from '../stores/accountsStore';
import { useChannelSeries } from './useChannelSeries';
import { useCurrentMinuteMs } from './useCurrentMinuteMs';
import { useResultData } from './useStoredValues';

export type AccountReturnsView = AccountReturns & {
  scope: ReturnsScope;
  /** How many of the period's reports are missing or stale. */
  neededReportCount: number;
};

/** Return figures for `period` from storage alone. `accounts` is empty while it is being read. */
export function useStoredReturns(period: Period) {
  const nowMs = useCurrentMinuteMs();
  const sellerAccounts = useAccountsStore((state) => state.accounts);
  const { channelSeries, isLoading: areSalesLoading } = useChannelSeries(salesTable, 'all');
  const scopes = useMemo(
    () =>
      areSalesLoading
        ? []
        : sellerAccounts.map((account) => resolveReturnsScope(account, channelSeries, period)),
    [areSalesLoading, sellerAccounts, channelSeries, period],
  );

  const results = useQueries({ queries: scopes.map(getReturnsQueryOptions) });
  const isLoading = areSalesLoading || results.some(({ isPending }) => isPending);
  const storedReturns = useResultData(results);

  return useMemo(() => {
    const accounts = (isLoading ? [] : scopes).map((scope, index): AccountReturnsView => {
      const blocksBySeries = storedReturns[index]?.blocksBySeries ?? new Map();
      return {
        ...summarizeReturns(scope, blocksBySeries),
        scope,
        neededReportCount: listNeededReports(scope, blocksBySeries, nowMs).length,
      };
    });
    return {
      accounts,
      products: mergeProductReturns(accounts.flatMap(({ products }) => products)),
      titlesByAsin: new Map(storedReturns.flatMap((stored) => stored?.titles ?? [])),
      isLoading,
    };
  }, [isLoading, scopes, storedReturns, nowMs]);
}
