/** The part of a query's result that decides between its loading, offline, error and data states. */
export type QueryState<Data> = {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  isFetching: boolean;
  refetch: () => unknown;
};

/** The state of `data`, which is derived from all of `queries`. */
export function combineQueries<Data>(
  queries: QueryState<unknown>[],
  data: Data | undefined,
): QueryState<Data> {
  const unloadedQueries = queries.filter((query) => query.data === undefined);
  return {
    data,
    error: unloadedQueries.find((query) => query.error)?.error ?? null,
    isPaused: unloadedQueries.some((query) => query.isPaused),
    isFetching: unloadedQueries.some((query) => query.isFetching),
    refetch: () => queries.forEach((query) => query.refetch()),
  };
}
