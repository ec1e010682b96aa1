import type { Socket } from "socket.io-client";

import { emitEvent } from "../../api/socket";

/** Tells the server what was read, also when the reading happened without a connection. */
export class ReadMarkerSender {
  private readonly unconfirmedMarkers = new Map<string, number>();

  constructor(private readonly socket: Socket) {}

  async send(threadId: string, upTo: number): Promise<void> {
    const marker = Math.max(upTo, this.unconfirmedMarkers.get(threadId) ?? 0);
    this.unconfirmedMarkers.set(threadId, marker);
    try {
      await emitEvent(this.socket, "message:read", { threadId, upTo: marker });
    } catch {
      // The marker stays unconfirmed, and `flush` sends it at the next connection.
      return;
    }
    if (this.unconfirmedMarkers.get(threadId) === marker) this.unconfirmedMarkers.delete(threadId);
  }

  flush(): void {
    this.unconfirmedMarkers.forEach((upTo, threadId) => void this.send(threadId, upTo));
  }
}
