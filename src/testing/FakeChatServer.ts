import type {
  MessageResponse,
  ReadRequest,
  SendRequest,
  ThreadResponse,
} from "../api/generated/types.gen";
import { COLLEAGUE_ID, createMessage, createThread, OWN_ID } from "./chatFactories";
import { FakeSocket } from "./FakeSocket";
import { mockApi } from "./mockServer";

const DEFAULT_PAGE_SIZE = 50;

/** Answers the chat routes and socket calls for one thread. It emits no events by itself. */
export class FakeChatServer {
  readonly sendRequests: SendRequest[] = [];
  readSequenceNumber = 0;

  constructor(
    public messages: MessageResponse[] = [],
    private readonly threadOverrides: Partial<ThreadResponse> = {},
  ) {
    mockApi("GET /threads", () => ({ items: [this.getThread()], nextCursor: null }));
    mockApi("GET /threads/unread-counts", () => {
      const { workplaceId, unreadCount } = this.getThread();
      return { total: unreadCount, byWorkplaceId: { [workplaceId]: unreadCount } };
    });
    mockApi("GET /threads/:id/messages", ({ query }) => this.getPage(query));
    FakeSocket.setAckHandler("join", () => ({ data: this.getJoinState() }));
    FakeSocket.setAckHandler("message:send", (request: SendRequest) => ({
      data: this.storeMessage(request),
    }));
    FakeSocket.setAckHandler("message:read", ({ upTo }: ReadRequest) => {
      this.readSequenceNumber = Math.max(this.readSequenceNumber, upTo);
      return { data: null };
    });
  }

  /** Stores the user's message once per `idempotencyKey`. */
  storeMessage(request: SendRequest): MessageResponse {
    this.sendRequests.push(request);
    const stored = this.messages.find((item) => item.idempotencyKey === request.idempotencyKey);
    if (stored) return stored;
    const sender = { senderId: OWN_ID, senderName: "Mina Kim" };
    const message = createMessage(this.messages.length + 1, { ...request, ...sender });
    this.messages.push(message);
    return message;
  }

  getThread(): ThreadResponse {
    const { messages, readSequenceNumber } = this;
    const unread = messages.slice(readSequenceNumber).filter((item) => item.senderId !== OWN_ID);
    return createThread({
      readSequenceNumber,
      unreadCount: unread.length,
      lastMessage: messages.at(-1) ?? null,
      ...this.threadOverrides,
    });
  }

  private getPage({ before, after, limit }: Record<string, string | undefined>): object {
    const pageSize = Number(limit ?? DEFAULT_PAGE_SIZE);
    if (after !== undefined) {
      const end = Number(after) + pageSize;
      const nextCursor = end < this.messages.length ? String(end) : null;
      return { items: this.messages.slice(Number(after), end), nextCursor };
    }
    const end = before === undefined ? this.messages.length : Number(before) - 1;
    const start = Math.max(0, end - pageSize);
    const nextCursor = start > 0 ? String(start + 1) : null;
    return { items: this.messages.slice(start, end), nextCursor };
  }

  private getJoinState(): object {
    return {
      lastSequenceNumber: this.messages.length,
      tombstones: this.messages.filter((message) => message.deletedBy),
      members: [
        { membershipId: COLLEAGUE_ID, displayName: "Jun Lee", readSequenceNumber: 0 },
        { membershipId: OWN_ID, displayName: "Mina Kim", readSequenceNumber: 0 },
      ],
    };
  }
}
