import { useQueryClient } from "@tanstack/react-query";
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from "react";
import type { Socket } from "socket.io-client";

import { useRequiredContext } from "../hooks/useRequiredContext";
import { getMeQueryKey } from "./generated/@tanstack/react-query.gen";
import { startRefetchScheduler } from "./refetchScheduler";
import { createSocket, maintainConnection, type ServerEvents } from "./socket";

const SocketContext = createContext<Socket | null>(null);

type Props = PropsWithChildren<{ apiUrl: string; token: string }>;

/** Holds the session's one connection, and refetches the queries that the server reports stale. */
export function SocketProvider({ apiUrl, token, children }: Props): ReactNode {
  const queryClient = useQueryClient();
  const [socket] = useState(() => createSocket(apiUrl, token));

  useEffect(() => {
    const refetchScheduler = startRefetchScheduler(queryClient);

    function handleDataChanged({ tags }: ServerEvents["data:changed"]): void {
      refetchScheduler.markStale(tags);
    }

    socket.on("data:changed", handleDataChanged);
    const disconnect = maintainConnection(socket, {
      onRecovered: () => void queryClient.invalidateQueries(),
      // The response tells a revoked session (401) from a changed membership.
      onRejected: () => void queryClient.invalidateQueries({ queryKey: getMeQueryKey() }),
    });
    return () => {
      socket.off("data:changed", handleDataChanged);
      refetchScheduler.stop();
      disconnect();
    };
  }, [socket, queryClient]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}

/** Returns the session's socket, to pass to `emitEvent`. */
export function useSocket(): Socket {
  return useRequiredContext(SocketContext, "SocketProvider");
}

/** Calls the latest `listener` for each `event` while the component is mounted. */
export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: (payload: ServerEvents[Event]) => void,
): void {
  const socket = useSocket();
  const onEvent = useEffectEvent(listener);

  useEffect(() => {
    const handleEvent = (payload: ServerEvents[Event]): void => onEvent(payload);
    socket.on<string>(event, handleEvent);
    return () => void socket.off<string>(event, handleEvent);
  }, [socket, event]);
}

export function useIsSocketConnected(): boolean {
  const socket = useSocket();
  const subscribe = useCallback(
    (onChange: () => void) => {
      socket.on("connect", onChange).on("disconnect", onChange);
      return () => void socket.off("connect", onChange).off("disconnect", onChange);
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, () => socket.connected);
}
