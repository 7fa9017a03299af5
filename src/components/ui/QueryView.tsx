import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { describeError, isPaymentRequired } from "@/data/errors";
import type { QueryState } from "@/data/queryState";

import { Skeleton, type SkeletonHeights } from "./Skeleton";
import { StatusMessage } from "./StatusMessage";

type Props<Data> = {
  query: QueryState<Data>;
  skeletonHeights?: SkeletonHeights;
  offlineMessage?: string;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, cached data included, or else its loading, offline or error state. */
export function QueryView<Data>({
  query,
  skeletonHeights = [120, 72, 72, 72],
  offlineMessage = "This will load as soon as you’re connected.",
  children,
}: Props<Data>) {
  const navigation = useNavigation();
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <StatusMessage icon="cloud-off-outline" title="You’re offline" message={offlineMessage} />
    );
  }
  if (query.error === null || query.isFetching) return <Skeleton heights={skeletonHeights} />;
  if (isPaymentRequired(query.error)) {
    return (
      <StatusMessage
        icon="lock-outline"
        title="Part of the full course"
        message="Subscribe to open this and everything else."
        action={{ label: "See plans", onPress: () => navigation.navigate("Paywall", {}) }}
      />
    );
  }
  return (
    <StatusMessage
      icon="alert-circle-outline"
      tone="error"
      title="That didn’t load"
      message={describeError(query.error)}
      action={{ label: "Retry", onPress: () => query.refetch() }}
    />
  );
}
