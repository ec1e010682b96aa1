import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

export const REPOSITORY_ROOT = path.dirname(__dirname);
export const DEV_ROOT = path.join(REPOSITORY_ROOT, "dev");

const POLL_INTERVAL_MS = 100;

/** Runs Python in server/, with the server's packages. */
export function spawnPython(args: string[], options: SpawnOptions): ChildProcess {
  return spawn("poetry", ["run", "python", ...args], {
    cwd: path.join(REPOSITORY_ROOT, "server"),
    ...options,
  });
}

/** Runs the Expo CLI on the dev entry. Nothing there needs Expo's web services. */
export function spawnExpo(args: string[], options: SpawnOptions): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: DEV_ROOT,
    ...options,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env, ...options.env },
  });
}

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Collects a piped process's output, and returns a function that reads what has arrived. */
export function collectOutput(child: ChildProcess): () => string {
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding("utf8").on("data", (text: string) => (output += text));
  }
  return () => output;
}

/** Waits for a piped process, and rejects with its output unless it exits with code 0. */
export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const readOutput = collectOutput(child);
  const [exitCode] = await once(child, "close");
  if (exitCode !== 0) {
    throw new Error(`${child.spawnargs.join(" ")} exited with code ${exitCode}:\n${readOutput()}`);
  }
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (isRunning(child)) {
    child.kill();
    await once(child, "exit");
  }
}

/** Polls `url` until it answers with 2xx (true) or the process that serves it exits (false). */
export async function waitUntilServing(child: ChildProcess, url: string): Promise<boolean> {
  while (isRunning(child)) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return true;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

/** Binds `port` and releases it; port 0 picks a free one. Rejects when it cannot be bound. */
export async function probePort(port: number, host: string): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, "listening");
  const address = server.address() as AddressInfo;
  await once(server.close(), "close");
  return address.port;
}
