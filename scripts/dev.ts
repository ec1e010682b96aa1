/** `npm run dev`: starts the dev server, then Metro. When either exits, the other is stopped. */
import type { ChildProcess } from "node:child_process";
import { once } from "node:events";

import {
  probePort,
  spawnExpo,
  spawnPython,
  stopProcess,
  waitForSuccess,
  waitUntilServing,
} from "./processes";

/** All interfaces, so that a phone on the same network reaches the server. */
const SERVER_HOST = "0.0.0.0";
const PARENT_CHECK_INTERVAL_MS = 500;

const children: ChildProcess[] = [];

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function checkServerPackages(): Promise<void> {
  try {
    await waitForSuccess(spawnPython(["-c", "import dev.main"], {}));
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === "ENOENT") {
      exitWithMessage(
        "Poetry is not on PATH. Install it (https://python-poetry.org/docs/#installation):\n" +
          "  pipx install poetry\nThen install the server's packages:\n  poetry -C server install",
      );
    }
    exitWithMessage(
      message.includes("ModuleNotFoundError")
        ? "The server's packages are missing or out of date. Run: poetry -C server install"
        : message,
    );
  }
}

async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const text = process.env[variableName] ?? String(defaultPort);
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1024 || port > 65535) {
    exitWithMessage(`${variableName} must be a port from 1024 to 65535, but is "${text}".`);
  }
  return probePort(port, SERVER_HOST).catch(() =>
    exitWithMessage(
      `Port ${port} is in use. Stop the process that holds it (lsof -i :${port} names it), ` +
        `or choose another port:\n  ${variableName}=${port + 10} npm run dev`,
    ),
  );
}

async function stopAll(exitCode: number): Promise<never> {
  process.exitCode ??= exitCode;
  await Promise.all(children.map(stopProcess));
  process.exit();
}

function stopAllOnTermination(): void {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => void stopAll(0));
  }
  // A signal sent to npm alone ends only the shell between npm and this process.
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) void stopAll(0);
  }, PARENT_CHECK_INTERVAL_MS);
}

/** Ties the session's lifetime to `child`, and resolves once it serves `url`. */
async function superviseProcess(child: ChildProcess, url: string): Promise<void> {
  children.push(child);
  const stopped = once(child, "exit").then(([exitCode]) => stopAll(exitCode ?? 1));
  if (!(await waitUntilServing(child, url))) {
    await stopped;
  }
}

function printSummary(serverPort: number, metroPort: number): void {
  console.log(`
Daymark is running. One-time codes are printed here, and Ctrl-C stops everything.
  Phone:    scan the QR code with Expo Go, on the same network
  Preview:  http://localhost:${metroPort}
  Server:   http://localhost:${serverPort}
`);
}

async function main(): Promise<void> {
  const serverPort = await readFreePort("SERVER_PORT", 8000);
  const metroPort = await readFreePort("METRO_PORT", 8081);
  if (serverPort === metroPort) {
    exitWithMessage(`SERVER_PORT and METRO_PORT must differ, but both are ${serverPort}.`);
  }
  await checkServerPackages();

  stopAllOnTermination();

  // The server prints the test logins, or explains an unreachable PostgreSQL. It also receives
  // this script's arguments, as in `npm run dev -- --reset`.
  const serverArgs = ["--host", SERVER_HOST, "--port", `${serverPort}`, ...process.argv.slice(2)];
  await superviseProcess(
    spawnPython(["-u", "-m", "dev.main", ...serverArgs], {
      stdio: ["ignore", "inherit", "inherit"],
    }),
    `http://127.0.0.1:${serverPort}/health`,
  );

  // Expo owns the terminal, for its QR code and key commands, and exits on Ctrl-C.
  await superviseProcess(
    spawnExpo(["start", "--port", `${metroPort}`], {
      stdio: "inherit",
      env: { ...process.env, EXPO_PUBLIC_DEV_SERVER_PORT: `${serverPort}` },
    }),
    `http://127.0.0.1:${metroPort}/status`,
  );

  printSummary(serverPort, metroPort);
}

main().catch((error: unknown) => {
  console.error(error);
  return stopAll(1);
});
