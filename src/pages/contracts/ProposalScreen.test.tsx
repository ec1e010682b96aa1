import { screen } from "@testing-library/react-native";

import { createErrorResponse, enterText, getButton, mockApi, renderScreen } from "../../testing";
import { createContract } from "../../testing/contractFactories";
import { ProposalScreen } from "./ProposalScreen";

const PROPOSAL_ROUTE = "POST /contracts/:id/proposals";

function renderProposalScreen() {
  return renderScreen(<ProposalScreen route={{ params: { contractId: "contract-1" } }} />);
}

it("sends the proposal with its type", async () => {
  const requests = mockApi(PROPOSAL_ROUTE, createContract());
  const { user } = await renderProposalScreen();
  await user.press(screen.getByRole("tab", { name: "Other change" }));
  await enterText("What should change?", "20 hours, not 24.");

  await user.press(getButton("Send proposal"));

  expect(await screen.findByText("Proposal sent")).toBeOnTheScreen();
  expect(requests[0]?.body).toMatchObject({ type: "change", text: "20 hours, not 24." });
});

it("asks for the text", async () => {
  const { user } = await renderProposalScreen();

  await user.press(getButton("Send proposal"));

  expect(await screen.findByText("Write what you’d like to propose.")).toBeOnTheScreen();
});

it("keeps the text when the server refuses it", async () => {
  mockApi(PROPOSAL_ROUTE, createErrorResponse(409, "contract_withdrawn"));
  const { user } = await renderProposalScreen();
  await enterText("The term you’d like added", "No Sundays.");

  await user.press(getButton("Send proposal"));

  expect(await screen.findByText("This contract was withdrawn.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("No Sundays.")).toBeOnTheScreen();
});
