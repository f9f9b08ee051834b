import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import type { getStoredQueryOptions } from '../services/figures/accountStorage';

/** A value is undefined until it is read. The array keeps its identity until a value changes. */
export function useStoredValues<Value>(
  queries: ReturnType<typeof getStoredQueryOptions<Value>>[],
): (Value | undefined)[] {
  const selectValues = useShallow((results: UseQueryResult<Value>[]) =>
    results.map(({ data }) => data),
  );
  return selectValues(useQueries({ queries }) as UseQueryResult<Value>[]);
}
