import { randomBytes } from "node:crypto";

import { createClient, type Client } from "../../src/api/generated/client";
import * as api from "../../src/api/generated/sdk.gen";
import type {
  MembershipResponse,
  SignInResponse,
  WorkplaceCreation,
} from "../../src/api/generated/types.gen";
import type { DevServer } from "./DevServer";
import { TIME_ZONE } from "./TestClock";

export interface TestUser {
  id: string;
  email: string;
  token: string;
  /** Makes a generated SDK call as this user: `await getMe({ client: user.client })`. */
  client: Client;
  /** The workplace that the app opens. */
  workplaceId?: string;
}

export interface TestMember extends TestUser {
  workplaceId: string;
  membership: MembershipResponse;
}

interface UserOptions {
  displayName?: string;
  password?: string;
}

interface MemberOptions extends UserOptions {
  /** An existing user, who gains a further membership. */
  user?: TestUser;
}

function createMember(user: TestUser, membership: MembershipResponse): TestMember {
  return { ...user, workplaceId: membership.workplaceId, membership };
}

/** Creates users and workplaces through the API, as the app does. */
export class Accounts {
  constructor(private readonly server: DevServer) {}

  /** Returns an address that no other test uses. */
  createEmail(): string {
    return `user-${randomBytes(4).toString("hex")}@example.com`;
  }

  /** Returns the one-time code in the latest email to `email`. */
  async readCode(email: string): Promise<string> {
    const code = (await this.server.listEmails(email)).at(-1)?.subject.match(/\d{6}/)?.[0];
    if (code === undefined) {
      throw new Error(`The latest email to ${email} is missing or has no one-time code`);
    }
    return code;
  }

  /** Creates a user with no workplace. */
  async createUser({ displayName = "Mina Kim", password }: UserOptions = {}): Promise<TestUser> {
    const email = this.createEmail();
    const client = this.createApiClient();
    await api.requestCode({ client, body: { email } });
    const code = await this.readCode(email);
    const user = this.createTestUser(
      (await api.verifyCode({ client, body: { email, code } })).data,
    );
    await api.updateMe({ client: user.client, body: { displayName } });
    if (password !== undefined) {
      await api.setPassword({ client: user.client, body: { password } });
    }
    return user;
  }

  /** Creates a workplace and returns its admin. */
  async createAdmin(
    options: MemberOptions & { workplace?: Partial<WorkplaceCreation> } = {},
  ): Promise<TestMember> {
    const user = options.user ?? (await this.createUser({ displayName: "Dana Ortiz", ...options }));
    const body = { name: "Juniper Café", timeZone: TIME_ZONE, currency: "USD" };
    const response = await api.createWorkplace({
      client: user.client,
      body: { ...body, ...options.workplace },
    });
    return createMember(user, response.data);
  }

  /** Adds a worker to the workplace of `admin`. `hourlyRate` is in minor units. */
  async createWorker(
    admin: TestMember,
    options: MemberOptions & { hourlyRate?: number } = {},
  ): Promise<TestMember> {
    const user = options.user ?? (await this.createUser(options));
    const { data: membership } = await api.joinWorkplace({
      client: user.client,
      body: { inviteCode: admin.membership.workplace.inviteCode ?? "" },
    });
    if (options.hourlyRate !== undefined) {
      await api.setRate({
        client: admin.client,
        path: { membershipId: membership.id },
        body: { hourlyRate: options.hourlyRate },
      });
    }
    return createMember(user, membership);
  }

  /** Signs in as `<name>@example.com` of the demo data, at their first workplace. */
  async signInDemoUser(name: string): Promise<TestMember> {
    const logins = await this.server.listLogins();
    const body = { email: `${name}@example.com`, password: logins[0]?.password ?? "" };
    const response = await api.signIn({ client: this.createApiClient(), body });
    const user = this.createTestUser(response.data);
    const [membership] = (await api.getMe({ client: user.client })).data.memberships;
    if (membership === undefined) {
      throw new Error(`The demo user ${body.email} has no membership`);
    }
    return createMember(user, membership);
  }

  private createTestUser({ token, user }: SignInResponse): TestUser {
    return { id: user.id, email: user.email, token, client: this.createApiClient(token) };
  }

  private createApiClient(token?: string): Client {
    const { url } = this.server;
    const client = createClient({ baseURL: url, proxy: false, throwOnError: true, auth: token });
    client.instance.interceptors.response.use(undefined, (error) => {
      // axios's own message has the status only.
      error.message += `: ${error.config?.url} ${JSON.stringify(error.response?.data)}`;
      throw error;
    });
    return client;
  }
}
