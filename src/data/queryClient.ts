import { QueryClient } from "@tanstack/react-query";

export const queryClient = new QueryClient({
  defaultOptions: {
    // Without automatic retries, a timeout shows Retry after 15 s rather than after a minute.
    queries: { retry: false, staleTime: 30_000 },
    // Writes that must wait for a connection use the outbox; the others report the failure.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});
