import { screen, waitFor } from "@testing-library/react-native";

import {
  createErrorResponse,
  createNetworkError,
  getButton,
  mockApi,
  renderScreen,
} from "../../../testing";
import {
  createContract,
  createSignedContract,
  mockContractChange,
  mockContracts,
} from "../../../testing/contractFactories";
import { ContractScreen } from "./ContractScreen";

const SIGN_ROUTE = "POST /contracts/:id/sign";

async function renderSignatureForm() {
  mockContracts(createContract());
  const result = await renderScreen(
    <ContractScreen route={{ params: { contractId: "contract-1" } }} />,
  );
  await screen.findByLabelText("Signature pad");
  return result;
}

async function renderCompletedForm() {
  const result = await renderSignatureForm();
  await result.user.press(screen.getByLabelText("Signature pad"));
  await result.user.press(screen.getByRole("checkbox"));
  return result;
}

it("records that the worker viewed the contract", async () => {
  const requests = mockApi("POST /contracts/:id/view");

  await renderSignatureForm();

  await waitFor(() => expect(requests).toHaveLength(1));
});

it("signs with the uploaded signature and the hash on screen, then locks it", async () => {
  const requests = mockContractChange(SIGN_ROUTE, createSignedContract());
  const { user } = await renderCompletedForm();

  await user.press(getButton("Sign"));

  expect(await screen.findByText(/^Signed by Mina Kim on Jan 19, 2027/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Signature pad")).toBeNull();
  expect(requests.map(({ body }) => body)).toEqual([
    { signatureKey: "media-1", termsHash: "terms-hash", hasConsented: true },
  ]);
});

it("asks for a stroke after Clear", async () => {
  const { user, adapters } = await renderCompletedForm();

  await user.press(getButton("Clear"));
  await user.press(getButton("Sign"));

  expect(await screen.findByText("Draw your signature first.")).toBeOnTheScreen();
  expect(adapters.uploader.requests).toEqual([]);
});

it("asks for consent", async () => {
  const { user, adapters } = await renderSignatureForm();

  await user.press(screen.getByLabelText("Signature pad"));
  await user.press(getButton("Sign"));

  expect(await screen.findByText("Tick the box to sign electronically.")).toBeOnTheScreen();
  expect(adapters.uploader.requests).toEqual([]);
});

it("retries with the same signature key after a network error", async () => {
  mockApi(SIGN_ROUTE, createNetworkError);
  const { user, adapters } = await renderCompletedForm();
  await user.press(getButton("Sign"));
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  const requests = mockContractChange(SIGN_ROUTE, createSignedContract());

  await user.press(retryButton);

  expect(await screen.findByText(/^Signed by Mina Kim/)).toBeOnTheScreen();
  expect(requests[0]?.body).toMatchObject({ signatureKey: "media-1" });
  expect(adapters.uploader.requests).toHaveLength(1);
});

it("keeps the signature when its upload fails", async () => {
  mockContractChange(SIGN_ROUTE, createSignedContract());
  const { user, adapters } = await renderCompletedForm();
  adapters.uploader.queuedOutcomes.push(new Error("connection lost"));

  await user.press(getButton("Sign"));
  await user.press(await screen.findByRole("button", { name: "Retry" }));

  expect(await screen.findByText(/^Signed by Mina Kim/)).toBeOnTheScreen();
});

it("explains a signature that the server refuses as blank", async () => {
  mockApi(SIGN_ROUTE, createErrorResponse(422, "signature_blank"));
  const { user } = await renderCompletedForm();

  await user.press(getButton("Sign"));

  expect(await screen.findByText(/too small to be a signature/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

it("points to the new version when the contract was superseded meanwhile", async () => {
  const { user } = await renderCompletedForm();
  mockApi(SIGN_ROUTE, createErrorResponse(409, "contract_superseded"));
  mockContracts(createContract({ status: "superseded" }), createContract({ version: 2 }));

  await user.press(getButton("Sign"));

  expect(await screen.findByRole("button", { name: "Open v2" })).toBeOnTheScreen();
  expect(screen.queryByLabelText("Signature pad")).toBeNull();
});
