import { infiniteQueryOptions, queryOptions } from "@tanstack/react-query";

import { getTimezone } from "@/services/timezone";

import {
  createSession,
  createTurn,
  endSession,
  getSession,
  getSessionSummary,
  listScenarios,
  listSessions,
  translateTurn,
  type SessionRequest,
  type SessionResponse,
  type TurnRequest,
  type TurnResponse,
} from "./generated";
import { todayQuery } from "./learner";
import { getNextOffset } from "./paging";
import { queryClient } from "./queryClient";

export const FREE_CHAT_SLUG = "free_chat";

export const scenariosQuery = queryOptions({
  queryKey: ["scenarios"],
  queryFn: ({ signal }) => listScenarios({ query: { timezone: getTimezone() }, signal }),
});

/** One page is enough: the server keeps at most one active session for each scenario. */
export const activeSessionsQuery = queryOptions({
  queryKey: ["activeSessions"],
  queryFn: ({ signal }) => listSessions({ query: { state: "active" }, signal }),
});

export const endedSessionsQuery = infiniteQueryOptions({
  queryKey: ["endedSessions"],
  queryFn: ({ pageParam, signal }) =>
    listSessions({ query: { state: "ended", offset: pageParam }, signal }),
  initialPageParam: 0,
  getNextPageParam: getNextOffset,
});

export function createSessionQuery(sessionId: string) {
  return queryOptions({
    queryKey: ["conversation", sessionId],
    queryFn: ({ signal }) => getSession({ path: { session_id: sessionId }, signal }),
  });
}

export function createSummaryQuery(sessionId: string) {
  return queryOptions({
    queryKey: ["conversationSummary", sessionId],
    queryFn: ({ signal }) => getSessionSummary({ path: { session_id: sessionId }, signal }),
  });
}

export function createTranslationQuery({ id, sessionId }: TurnResponse) {
  return queryOptions({
    queryKey: ["translation", id],
    queryFn: ({ signal }) =>
      translateTurn({ path: { session_id: sessionId, turn_id: id }, signal }),
    staleTime: Infinity,
  });
}

async function cacheSession(session: SessionResponse): Promise<void> {
  const { queryKey } = createSessionQuery(session.id);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, session);
  void queryClient.invalidateQueries(activeSessionsQuery);
  if (session.state === "ended") invalidateResults();
}

function invalidateResults(): void {
  void queryClient.invalidateQueries({ queryKey: endedSessionsQuery.queryKey });
  void queryClient.invalidateQueries(scenariosQuery);
}

export async function startConversation(request: SessionRequest): Promise<SessionResponse> {
  const session = await createSession({ body: { ...request, timezone: getTimezone() } });
  // The server has ended the previous session of this scenario, if there was one.
  void queryClient.invalidateQueries({ queryKey: ["conversation"] });
  invalidateResults();
  await cacheSession(session);
  return session;
}

/** The server records the practice time with the turn, so the app queues no practice event. */
export async function sendTurn(sessionId: string, request: TurnRequest): Promise<void> {
  const body = { ...request, timezone: getTimezone() };
  await cacheSession(await createTurn({ path: { session_id: sessionId }, body }));
  void queryClient.invalidateQueries(todayQuery);
}

export async function endConversation(sessionId: string): Promise<void> {
  await cacheSession(await endSession({ path: { session_id: sessionId } }));
}
