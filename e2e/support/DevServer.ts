import type { ChildProcess } from "node:child_process";
import { randomUUID } from "node:crypto";

import axios, { type AxiosInstance } from "axios";

import type { TestLogin } from "../../dev/testLogin";
import {
  collectOutput,
  probePort,
  spawnPython,
  stopProcess,
  waitForSuccess,
  waitUntilServing,
} from "../../scripts/processes";

const HOST = "127.0.0.1";

export interface SentEmail {
  to: string;
  subject: string;
  body: string;
}

export interface SentPush {
  userId: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

export interface DevServerOptions {
  hasDemoData: boolean;
  startTime: string;
}

/** Names a new database on the PostgreSQL server of `DATABASE_URL`, whose own is left alone. */
function createDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? "postgresql://localhost");
  url.pathname = `/daymark_e2e_${randomUUID().replaceAll("-", "")}`;
  return url.href;
}

/** The dev server on a free port, with a database that is dropped when it stops. */
export class DevServer {
  readonly url: string;
  /** Returns everything that the server has logged. */
  readonly readLog: () => string;
  private readonly http: AxiosInstance;
  private readonly process: ChildProcess;
  private readonly env = { ...process.env, DATABASE_URL: createDatabaseUrl() };

  private constructor(port: number, { hasDemoData, startTime }: DevServerOptions) {
    const args = ["-u", "-m", "dev.main", "--host", HOST, "--port", `${port}`, "--now", startTime];
    // Tests move the clock and call runDailyJob(); a scheduled run would race with them.
    args.push("--no-scheduler");
    this.url = `http://${HOST}:${port}`;
    this.http = axios.create({ baseURL: this.url, proxy: false });
    this.process = spawnPython(hasDemoData ? args : [...args, "--no-demo"], { env: this.env });
    this.readLog = collectOutput(this.process);
  }

  static async start(options: DevServerOptions): Promise<DevServer> {
    const server = new DevServer(await probePort(0, HOST), options);
    if (!(await waitUntilServing(server.process, `${server.url}/health`))) {
      // The failure to report is the start's, not that of dropping a database it never created.
      await server.stop().catch(() => undefined);
      throw new Error(`The dev server exited during start-up:\n${server.readLog()}`);
    }
    return server;
  }

  async stop(): Promise<void> {
    await stopProcess(this.process);
    await waitForSuccess(spawnPython(["-m", "dev.drop_database"], { env: this.env }));
  }

  async listLogins(): Promise<TestLogin[]> {
    return (await this.http.get<TestLogin[]>("/dev/logins")).data;
  }

  /** Oldest first. */
  async listEmails(to: string): Promise<SentEmail[]> {
    return (await this.http.get<SentEmail[]>("/dev/emails", { params: { to } })).data;
  }

  /** Oldest first. */
  async listPushes(userId: string): Promise<SentPush[]> {
    return (await this.http.get<SentPush[]>("/dev/pushes", { params: { userId } })).data;
  }

  async runDailyJob(): Promise<void> {
    await this.http.post("/dev/jobs/daily");
  }

  /** Sets the server's clock alone. `TestClock` also moves the browsers' clocks. */
  async setTime(now: Date): Promise<void> {
    await this.http.put("/dev/clock", { now: now.toISOString() });
  }
}
