import { ApiError } from "../../api/ApiError";
import { createMessage, createOutboxEntry, OWN_ID } from "../../testing/chatFactories";
import { createUserStore } from "../storage/userStore";
import { OUTBOX_STORE } from "./outbox";
import { OutboxSender } from "./OutboxSender";

const PHOTO = { fileName: "photo-1.jpg", width: 3, height: 4 };
const NETWORK_ERROR = new ApiError("network", "not connected");
const REFUSAL = new ApiError("server", "refused", { code: "recipient_inactive" });

function startSender() {
  const transport = {
    uploadPhoto: jest.fn().mockResolvedValue("media-1"),
    sendMessage: jest.fn().mockResolvedValue(undefined),
    deletePhoto: jest.fn().mockResolvedValue(undefined),
  };
  const sender = new OutboxSender(createUserStore(OUTBOX_STORE, "user-1"), transport);
  return {
    sender,
    transport,
    stop: sender.start(),
    listSentTexts: () => transport.sendMessage.mock.calls.map(([request]) => request.text),
    listEntries: () => sender.store.getState().data,
    async enqueue(...entries: ReturnType<typeof createOutboxEntry>[]) {
      await sender.enqueue(entries);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("waits for an ack before the next message of the thread, but not of another", async () => {
  const { transport, enqueue, listSentTexts } = startSender();
  transport.sendMessage.mockReturnValueOnce(new Promise(() => {}));

  await enqueue(createOutboxEntry("a"), createOutboxEntry("b"));
  await enqueue(createOutboxEntry("c", { threadId: "thread-2" }));

  expect(listSentTexts()).toEqual(["a", "c"]);
});

it("keeps the order after a network failure", async () => {
  const { transport, enqueue, listSentTexts, listEntries } = startSender();
  transport.sendMessage.mockRejectedValueOnce(NETWORK_ERROR);
  await enqueue(createOutboxEntry("a"), createOutboxEntry("b"));

  await jest.advanceTimersByTimeAsync(2000);

  expect(listSentTexts()).toEqual(["a", "a", "b"]);
  expect(listEntries()).toEqual([]);
});

it("doubles the delay between failed attempts", async () => {
  const { transport, enqueue } = startSender();
  transport.sendMessage.mockRejectedValue(NETWORK_ERROR);
  await enqueue(createOutboxEntry("a"));

  await jest.advanceTimersByTimeAsync(2000 + 4000 + 8000);

  expect(transport.sendMessage).toHaveBeenCalledTimes(4);
});

it("waits as long as a rate limit asks", async () => {
  const { transport, enqueue } = startSender();
  const error = new ApiError("server", "limit", { code: "rate_limited", retryAfterSeconds: 30 });
  transport.sendMessage.mockRejectedValueOnce(error);
  await enqueue(createOutboxEntry("a"));

  await jest.advanceTimersByTimeAsync(29_000);

  expect(transport.sendMessage).toHaveBeenCalledTimes(1);
});

it("keeps a refused message with its reason and sends the next", async () => {
  const { transport, enqueue, listSentTexts, listEntries } = startSender();
  transport.sendMessage.mockRejectedValueOnce(REFUSAL);

  await enqueue(createOutboxEntry("a"), createOutboxEntry("b"));

  expect(listSentTexts()).toEqual(["a", "b"]);
  expect(listEntries()).toMatchObject([
    { text: "a", refusal: "This person is no longer a member." },
  ]);
});

it("uploads a photo once across attempts and deletes its file after the ack", async () => {
  const { transport, enqueue } = startSender();
  transport.sendMessage.mockRejectedValueOnce(NETWORK_ERROR);
  await enqueue(createOutboxEntry("a", { photo: PHOTO }));
  expect(transport.deletePhoto).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(2000);

  expect(transport.uploadPhoto).toHaveBeenCalledTimes(1);
  expect(transport.deletePhoto).toHaveBeenCalledWith(PHOTO);
});

it("uploads again on Retry after a refusal, since the upload may have expired", async () => {
  const { sender, transport, enqueue } = startSender();
  const entry = createOutboxEntry("a", { photo: PHOTO, photoKey: "expired" });
  transport.sendMessage.mockRejectedValueOnce(new ApiError("server", "", { code: "not_found" }));
  await enqueue(entry);

  await sender.retry(entry);
  await jest.advanceTimersByTimeAsync(0);

  expect(transport.sendMessage.mock.lastCall[0].photoKey).toBe("media-1");
});

it("does not send a message that is discarded during its upload", async () => {
  const { sender, transport, enqueue, listSentTexts } = startSender();
  const entry = createOutboxEntry("a", { photo: PHOTO });
  transport.uploadPhoto.mockImplementation(() => sender.remove(entry).then(() => "media-1"));

  await enqueue(entry);

  expect(listSentTexts()).toEqual([]);
});

it("removes an entry that only the sender's own message confirms", async () => {
  const { sender, stop, enqueue, listEntries } = startSender();
  stop();
  await enqueue(createOutboxEntry("a"), createOutboxEntry("b"));

  await sender.removeDelivered([
    createMessage(1, { idempotencyKey: "key-a", senderId: OWN_ID }),
    createMessage(2, { idempotencyKey: "key-b" }),
  ]);

  expect(listEntries()).toMatchObject([{ text: "b" }]);
});

it("sends nothing more once stopped", async () => {
  const { transport, stop, enqueue, listSentTexts } = startSender();
  transport.sendMessage.mockImplementationOnce(async () => stop());

  await enqueue(createOutboxEntry("a"), createOutboxEntry("b"));

  expect(listSentTexts()).toEqual(["a"]);
});
