import { screen, waitFor } from "@testing-library/react-native";

import { createNetworkError, mockApi, renderScreen } from "../../testing";
import { InquiryFormScreen } from "./InquiryFormScreen";
import { SupportScreen } from "./SupportScreen";

const inquiry = {
  id: "inquiry-1",
  category: "account",
  body: "Can I change phones?",
  status: "answered",
  createdAt: "2027-03-01T12:00:00Z",
  answer: "Yes, sign in again.",
  answeredAt: "2027-03-02T12:00:00Z",
};

async function sendInquiry(user, text) {
  await user.type(screen.getByLabelText("Your message"), text);
  await user.press(screen.getByRole("button", { name: "Send" }));
}

it("shows an answered inquiry with its answer", async () => {
  mockApi("GET /inquiries", { items: [inquiry], nextCursor: null });
  await renderScreen(<SupportScreen />);

  expect(await screen.findByText("Yes, sign in again.")).toBeOnTheScreen();
  expect(screen.getByText("Answered")).toBeOnTheScreen();
});

it("sends the chosen category and the text", async () => {
  const requests = mockApi("POST /inquiries", inquiry);
  const { user } = await renderScreen(<InquiryFormScreen />);

  await user.press(screen.getByRole("radio", { name: "My account" }));
  await sendInquiry(user, "Help");

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body).toMatchObject({ category: "account", body: "Help" });
});

it("asks for a message before sending", async () => {
  const { user } = await renderScreen(<InquiryFormScreen />);

  await sendInquiry(user, "  ");

  expect(await screen.findByText("Write a few words so we can help.")).toBeOnTheScreen();
});

it.each([
  ["keeps the idempotency key for a retry", "", 1],
  ["uses a new idempotency key for edited text", " me", 2],
])("%s", async (_, addedText, expectedKeyCount) => {
  const requests = mockApi("POST /inquiries", createNetworkError());
  const { user } = await renderScreen(<InquiryFormScreen />);
  await sendInquiry(user, "Help");
  await screen.findByText(/Can’t reach Daymark/);

  await sendInquiry(user, addedText);

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(new Set(requests.map(({ body }) => body.idempotencyKey)).size).toBe(expectedKeyCount);
});
