import type { QueryState } from "./queryState";

/** The previous search's results stand in while the next loads, but not while it waits offline. */
export function omitPausedPlaceholder<Data>(
  query: QueryState<Data> & { isPlaceholderData: boolean },
): QueryState<Data> {
  const { data, error, isPaused, isFetching, refetch, isPlaceholderData } = query;
  const isOutdated = isPlaceholderData && isPaused;
  return { data: isOutdated ? undefined : data, error, isPaused, isFetching, refetch };
}
