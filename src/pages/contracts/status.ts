import type {
  ContractResponse,
  ContractSummaryResponse,
  MembershipResponse,
} from "../../api/generated/types.gen";
import { i18n } from "../../i18n";
import type { Tone } from "../../theme";
import { formatDate, formatDateTime } from "../../utils";

export interface StatusAppearance {
  label: string;
  tone: Tone;
}

export function canSign(contract: ContractResponse, viewer: MembershipResponse): boolean {
  return (
    contract.status === "awaiting_worker" && contract.membershipId === viewer.id && viewer.active
  );
}

function describeAwaitingStatus(
  contract: ContractResponse,
  viewer: MembershipResponse,
): StatusAppearance {
  if (canSign(contract, viewer)) {
    return { label: i18n.t("contracts.status.toSign"), tone: "warning" };
  }
  if (!viewer.active) return { label: i18n.t("contracts.status.unsigned"), tone: "neutral" };
  return contract.proposals.length > 0
    ? { label: i18n.t("contracts.status.proposed"), tone: "info" }
    : { label: i18n.t("contracts.status.awaitingWorker"), tone: "warning" };
}

export function describeStatus(
  contract: ContractResponse,
  viewer: MembershipResponse,
): StatusAppearance {
  const { status } = contract;
  if (status === "awaiting_worker") return describeAwaitingStatus(contract, viewer);
  if (status === "superseded" && contract.isLastSigned) {
    return { label: i18n.t("contracts.status.lastSigned"), tone: "success" };
  }
  const tone = status === "signed" ? "success" : "neutral";
  return { label: i18n.t(`contracts.status.${status}`), tone };
}

/** What happened to the contract, oldest first, such as "Sent 18 Jan 2027, 9:10 AM". */
export function describeEvents(contract: ContractResponse): string[] {
  const events = [
    ["sent", contract.sentAt],
    ["viewed", contract.firstViewedAt],
    ["signed", contract.signedAt],
    ["superseded", contract.supersededAt],
    ["withdrawn", contract.withdrawnAt],
  ] as const;
  return events.flatMap(([name, timestamp]) =>
    timestamp ? i18n.t(`contracts.events.${name}`, { date: formatDateTime(timestamp) }) : [],
  );
}

/** The event that matters most in a list: the signing, or else the sending. */
export function describeMainEvent(contract: ContractResponse): string {
  const { status, signedAt, sentAt, updatedAt } = contract;
  if (signedAt) return i18n.t("contracts.events.signed", { date: formatDate(signedAt) });
  const dateStyle = status === "draft" || status === "awaiting_worker" ? "short" : "medium";
  if (sentAt) return i18n.t("contracts.events.sent", { date: formatDate(sentAt, dateStyle) });
  return i18n.t("contracts.events.saved", { date: formatDate(updatedAt, dateStyle) });
}

export function sortByVersion(contracts: ContractResponse[]): ContractResponse[] {
  return [...contracts].sort((left, right) => right.version - left.version);
}

/** The newest version that has been sent, among one member's contracts. */
export function findLastSent(contracts: ContractResponse[] = []): ContractResponse | undefined {
  return sortByVersion(contracts).find(({ status }) => status !== "draft");
}

/** The workplace's most pressing count, such as "2 unsigned". */
export function describeSummary(summary: ContractSummaryResponse): string {
  const counts = [
    ["proposals", summary.proposedCount],
    ["awaiting", summary.awaitingCount],
    ["drafts", summary.draftCount],
    ["signed", summary.signedCount],
  ] as const;
  const [name, count] = counts.find(([, value]) => value > 0) ?? [];
  return name ? i18n.t(`contracts.tile.${name}`, { count }) : i18n.t("contracts.tile.none");
}
