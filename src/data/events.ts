import { getServices } from "@/services/services";
import { parseJson } from "@/storage/storedValue";

import { cacheAttempt } from "./attempts";
import { getCredentials, renewAccessToken } from "./credentials";
import { zServerEvent } from "./generated/zod.gen";
import { queryClient } from "./queryClient";

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const FIRST_RECONNECT_MILLISECONDS = 500;
const MAXIMUM_RECONNECT_MILLISECONDS = 30_000;

/** Keeps the learner's WebSocket open until the returned function is called. */
export function watchServerEvents(): () => void {
  const { apiUrl, createWebSocket } = getServices();
  const credentials = getCredentials();
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectMilliseconds = FIRST_RECONNECT_MILLISECONDS;

  function handleMessage({ data }: MessageEvent<string>) {
    const event = parseJson(data, zServerEvent);
    if (event?.type === "attempt") cacheAttempt(event.attempt);
    if (event?.type === "ready") {
      reconnectMilliseconds = FIRST_RECONNECT_MILLISECONDS;
      // The server replays nothing that happened while the socket was closed.
      void queryClient.invalidateQueries({ queryKey: ["attempt"] });
    }
  }

  function openSocket() {
    if (!credentials) return;
    const { accessToken } = credentials.tokens;
    socket = createWebSocket(`${apiUrl.replace(/^http/, "ws")}/events`);
    socket.onopen = () => socket?.send(JSON.stringify({ accessToken }));
    socket.onmessage = handleMessage;
    socket.onclose = ({ code }) => {
      // A failed refresh needs no handling here: the next connection tries again.
      if (code === UNAUTHENTICATED_CLOSE_CODE)
        renewAccessToken(credentials, accessToken).catch(() => {});
      reconnectTimer = setTimeout(openSocket, reconnectMilliseconds);
      reconnectMilliseconds = Math.min(reconnectMilliseconds * 2, MAXIMUM_RECONNECT_MILLISECONDS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    if (!socket) return;
    socket.onclose = null;
    socket.close();
  };
}
