import { focusManager, onlineManager } from "@tanstack/react-query";
import { io, type Socket } from "socket.io-client";

import { ApiError, createServerError } from "./ApiError";
import { REQUEST_TIMEOUT_MS } from "./client";

/** Event name to payload. A feature adds its events by augmenting this interface. */
export interface ServerEvents {
  connect: undefined;
  disconnect: string;
  "data:changed": { tags: string[] };
}

/** Event name to `{ payload, result }`. A feature adds its events by augmenting this interface. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- filled by augmentation
export interface ClientEvents {}

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export function createSocket(apiUrl: string, token: string): Socket {
  return io(apiUrl, {
    auth: { token },
    transports: ["websocket"],
    autoConnect: false,
    forceNew: true,
    timeout: REQUEST_TIMEOUT_MS,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
}

interface ConnectionCallbacks {
  /** Connected after an interruption, so events may have been missed. */
  onRecovered: () => void;
  /** The server closed or refused the connection, as it does when access changes. */
  onRejected: () => void;
}

/** Connects `socket` and keeps it connected until the returned function is called. */
export function maintainConnection(socket: Socket, callbacks: ConnectionCallbacks): () => void {
  let wasInterrupted = false;
  let rejectionCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function handleConnect(): void {
    rejectionCount = 0;
    if (wasInterrupted) callbacks.onRecovered();
  }

  function handleInterruption(reason: string | Error): void {
    wasInterrupted = true;
    // Socket.IO retries a lost connection by itself (`active`), but not one that the server ended.
    if (socket.active || reason === "io client disconnect") return;
    callbacks.onRejected();
    const delay = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** rejectionCount++, MAX_RECONNECT_DELAY_MS);
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => socket.connect(), delay);
  }

  /** Skips the remaining backoff delay, and drops a connection that died with its network. */
  function reconnectNow(): void {
    wasInterrupted = true;
    socket.disconnect().connect();
  }

  socket.on("connect", handleConnect);
  socket.on("disconnect", handleInterruption);
  socket.on("connect_error", handleInterruption);
  const unsubscribeFromNetwork = onlineManager.subscribe(reconnectNow);
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused && !socket.connected) reconnectNow();
  });
  socket.connect();

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    clearTimeout(reconnectTimer);
    socket.off("connect", handleConnect);
    socket.off("disconnect", handleInterruption);
    socket.off("connect_error", handleInterruption);
    socket.disconnect();
  };
}

/**
 * Sends `event` and resolves with the acknowledgement's data, or rejects with an ApiError. Nothing
 * is buffered while disconnected: the caller decides what to send again.
 */
export async function emitEvent<Event extends keyof ClientEvents>(
  socket: Socket,
  event: Event,
  payload: ClientEvents[Event]["payload"],
): Promise<ClientEvents[Event]["result"]> {
  if (!socket.connected) throw new ApiError("network", `Cannot emit ${event}: not connected`);

  const ack: { data: ClientEvents[Event]["result"]; error?: unknown } = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(event, payload)
    .catch(() => {
      throw new ApiError(socket.connected ? "timeout" : "network", `No ack for ${event}`);
    });
  if (ack.error) throw createServerError(ack.error);
  return ack.data;
}
