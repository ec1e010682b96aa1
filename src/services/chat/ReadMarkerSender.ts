import type { Socket } from "socket.io-client";

import { ApiError } from "../../api/ApiError";
import { emitEvent } from "../../api/socket";
import type { UserStore, UserStoreDefinition } from "../storage/userStore";

/** The last read sequence number that the server has not confirmed, by thread id. */
type ReadMarkers = Record<string, number>;

export const READ_MARKER_STORE: UserStoreDefinition<ReadMarkers> = {
  name: "chatReadMarkers",
  version: 1,
  initialData: {},
};

/**
 * Tells the server what was read, also when the reading happened without a connection. No method
 * rejects: a storage failure at worst shows a message as unread again.
 */
export class ReadMarkerSender {
  constructor(
    private readonly store: UserStore<ReadMarkers>,
    private readonly socket: Socket,
  ) {}

  async send(threadId: string, upTo: number): Promise<void> {
    await this.store
      .update((markers) => ({ ...markers, [threadId]: Math.max(upTo, markers[threadId] ?? 0) }))
      .catch(() => undefined);
    await this.emitMarker(threadId, upTo);
  }

  async flush(): Promise<void> {
    const markers = await this.store.load().catch((): ReadMarkers => ({}));
    await Promise.all(Object.entries(markers).map(([id, upTo]) => this.emitMarker(id, upTo)));
  }

  private async emitMarker(threadId: string, upTo: number): Promise<void> {
    try {
      await emitEvent(this.socket, "message:read", { threadId, upTo });
    } catch (error) {
      // The marker stays stored, and `flush` sends it at the next connection.
      if (error instanceof ApiError && error.isRetryable) return;
    }
    const isUnconfirmed = ([id, marker]: [string, number]): boolean =>
      id !== threadId || marker > upTo;
    await this.store
      .update((markers) => Object.fromEntries(Object.entries(markers).filter(isUnconfirmed)))
      .catch(() => undefined);
  }
}
