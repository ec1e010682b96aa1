import type { ServerEvents } from "../api/socket";

type Listener = (payload?: unknown) => void;
type Ack = { data: unknown } | { error: unknown };

/** Replaces socket.io-client's socket. `getSocket` returns the current session's. */
export class FakeSocket {
  /** Every socket of the current test, oldest first. */
  static instances: FakeSocket[] = [];
  private static ackHandlers = new Map<string, (payload: never) => Ack | Promise<Ack>>();
  /** While false, `connect` has no effect. */
  static isReachable = true;

  static reset(): void {
    FakeSocket.instances = [];
    FakeSocket.ackHandlers.clear();
    FakeSocket.isReachable = true;
  }

  /** Answers each emitted `event`. A handler that throws simulates a lost acknowledgement. */
  static setAckHandler<Payload>(
    event: string,
    handler: (payload: Payload) => Ack | Promise<Ack>,
  ): void {
    FakeSocket.ackHandlers.set(event, handler);
  }

  connected = false;
  active = false;
  readonly emittedEvents: { event: string; payload: unknown }[] = [];
  private readonly listeners = new Map<string, Set<Listener>>();

  constructor(readonly token: string) {
    FakeSocket.instances.push(this);
  }

  /** Delivers a server event. Call it inside `act`. */
  receiveEvent<Event extends keyof ServerEvents>(event: Event, payload: ServerEvents[Event]): void {
    [...(this.listeners.get(event) ?? [])].forEach((listener) => listener(payload));
  }

  /** Loses the connection until `connect` is called. Call both inside `act`. */
  dropConnection(reason = "transport close"): void {
    this.active = reason === "transport close";
    if (!this.connected) return;
    this.connected = false;
    this.receiveEvent("disconnect", reason);
  }

  connect(): this {
    this.active = true;
    if (FakeSocket.isReachable && !this.connected) {
      this.connected = true;
      this.receiveEvent("connect", undefined);
    }
    return this;
  }

  disconnect(): this {
    this.dropConnection("io client disconnect");
    return this;
  }

  on(event: string, listener: Listener): this {
    this.listeners.set(event, (this.listeners.get(event) ?? new Set()).add(listener));
    return this;
  }

  off(event: string, listener: Listener): this {
    this.listeners.get(event)?.delete(listener);
    return this;
  }

  timeout(): this {
    return this;
  }

  async emitWithAck(event: string, payload: unknown): Promise<Ack> {
    this.emittedEvents.push({ event, payload });
    return FakeSocket.ackHandlers.get(event)?.(payload as never) ?? { data: null };
  }
}

export function getSocket(): FakeSocket {
  const socket = FakeSocket.instances.at(-1);
  if (!socket) throw new Error("No socket exists: render the app with a signed-in user first");
  return socket;
}
