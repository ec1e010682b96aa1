import { focusManager, onlineManager } from "@tanstack/react-query";

import { FakeSocket, getSocket } from "../testing/FakeSocket";
import { createSocket, emitEvent, maintainConnection } from "./socket";

const callbacks = { onRecovered: jest.fn(), onRejected: jest.fn() };
let socket;
let closeConnection;

beforeEach(() => {
  jest.useFakeTimers();
  socket = createSocket("http://api.test", "token");
  closeConnection = maintainConnection(socket, callbacks);
});

afterEach(() => {
  closeConnection();
  jest.useRealTimers();
});

it("reports a recovery for a reconnect but not for the first connect", () => {
  expect(callbacks.onRecovered).not.toHaveBeenCalled();

  getSocket().dropConnection();
  getSocket().connect();

  expect(callbacks.onRecovered).toHaveBeenCalledTimes(1);
});

it("reconnects after the server ends the connection", () => {
  getSocket().dropConnection("io server disconnect");

  jest.advanceTimersByTime(1000);

  expect(callbacks.onRejected).toHaveBeenCalledTimes(1);
  expect(socket.connected).toBe(true);
});

it("does not reconnect once it is closed", () => {
  getSocket().dropConnection("io server disconnect");
  closeConnection();

  jest.runAllTimers();
  onlineManager.setOnline(false);

  expect(socket.connected).toBe(false);
});

it("reconnects at once in the foreground", () => {
  focusManager.setFocused(false);
  getSocket().dropConnection();

  focusManager.setFocused(true);

  expect(socket.connected).toBe(true);
});

it("follows the network without waiting for a ping timeout", () => {
  FakeSocket.isReachable = false;
  onlineManager.setOnline(false);
  expect(socket.connected).toBe(false);

  FakeSocket.isReachable = true;
  onlineManager.setOnline(true);
  expect(socket.connected).toBe(true);
});

it("resolves an emit with the acknowledgement's data", async () => {
  FakeSocket.setAckHandler("echo", (payload) => ({ data: payload }));

  expect(await emitEvent(socket, "echo", { count: 1 })).toEqual({ count: 1 });
});

it("rejects an emit with the acknowledgement's error", async () => {
  FakeSocket.setAckHandler("echo", () => ({ error: { code: "not_found", message: "missing" } }));

  await expect(emitEvent(socket, "echo", {})).rejects.toMatchObject({
    kind: "server",
    code: "not_found",
  });
});

it("rejects an emit whose acknowledgement is lost", async () => {
  FakeSocket.setAckHandler("echo", () => Promise.reject(new Error("timed out")));

  await expect(emitEvent(socket, "echo", {})).rejects.toMatchObject({ kind: "timeout" });
});

it("does not buffer an emit while disconnected", async () => {
  getSocket().dropConnection();

  await expect(emitEvent(socket, "echo", {})).rejects.toMatchObject({ kind: "network" });
  expect(getSocket().emittedEvents).toEqual([]);
});
