import type { ContractResponse, ProposalResponse } from "../api/generated/types.gen";
import { mockApi } from "./mockServer";

/** Version 1, awaiting the default worker. */
export function createContract(overrides: Partial<ContractResponse> = {}): ContractResponse {
  return {
    id: `contract-${overrides.version ?? 1}`,
    workplaceId: "workplace-1",
    membershipId: "membership-1",
    version: 1,
    status: "awaiting_worker",
    employerName: "Juniper Café",
    workerName: "Mina Kim",
    currency: "USD",
    currencyDigits: 2,
    fields: {
      startDate: "2099-05-01",
      endDate: null,
      hourlyRate: 1850,
      weeklyHours: 24,
      duties: "Barista",
    },
    specialTerms: ["No Thursday evenings.", "One staff meal."],
    isLastSigned: false,
    previousSigned: null,
    proposals: [],
    termsHash: "terms-hash",
    sentBy: "membership-9",
    sentByName: "Dana Ortiz",
    signatureKey: null,
    pdfKey: null,
    pdfHash: null,
    createdAt: "2027-01-18T09:00:00-05:00",
    updatedAt: "2027-01-18T09:10:00-05:00",
    sentAt: "2027-01-18T09:10:00-05:00",
    firstViewedAt: null,
    signedAt: null,
    supersededAt: null,
    withdrawnAt: null,
    ...overrides,
  };
}

export function createSignedContract(overrides: Partial<ContractResponse> = {}): ContractResponse {
  return createContract({
    status: "signed",
    isLastSigned: true,
    signatureKey: "signature-key",
    pdfKey: "pdf-key",
    pdfHash: "pdf-hash",
    signedAt: "2027-01-19T14:30:00-05:00",
    ...overrides,
  });
}

export function createDraft(overrides: Partial<ContractResponse> = {}): ContractResponse {
  const unsent = { termsHash: null, sentAt: null, sentBy: null, sentByName: null };
  return createContract({ status: "draft", ...unsent, ...overrides });
}

export function createProposal(overrides: Partial<ProposalResponse> = {}): ProposalResponse {
  const createdAt = "2027-01-19T08:00:00-05:00";
  return { id: "proposal-1", type: "special_term", text: "No Sundays.", createdAt, ...overrides };
}

/** Serves `contracts` from the list route and the detail route. */
export function mockContracts(...contracts: ContractResponse[]): void {
  mockApi("GET /contracts", { items: contracts, nextCursor: null });
  contracts.forEach((contract) => mockApi(`GET /contracts/${contract.id}`, contract));
}

/** Answers `route` with `contract`, which is also the only contract served from then on. */
export function mockContractChange(
  route: Parameters<typeof mockApi>[0],
  contract: ContractResponse,
): ReturnType<typeof mockApi> {
  return mockApi(route, () => {
    mockContracts(contract);
    return contract;
  });
}
