import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import type { getStoredQueryOptions } from '../services/figures/accountStorage';

/** The array keeps its identity until the data of one of `results` changes. */
export function useResultData<Value>(results: UseQueryResult<Value>[]): (Value | undefined)[] {
  const selectData = useShallow((current: UseQueryResult<Value>[]) =>
    current.map(({ data }) => data),
  );
  return selectData(results);
}

/** A value is undefined until it is read. */
export function useStoredValues<Value>(
  queries: ReturnType<typeof getStoredQueryOptions<Value>>[],
  isEnabled = true,
): (Value | undefined)[] {
  return useResultData(
    useQueries({
      queries: queries.map((query) => ({ ...query, enabled: isEnabled })),
    }) as UseQueryResult<Value>[],
  );
}
