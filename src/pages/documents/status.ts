import type { RequirementStatus } from "../../api/generated/types.gen";
import { i18n } from "../../i18n";
import type { Tone } from "../../theme";
import { formatDate, formatRelativeDays } from "../../utils";

interface HasStatus {
  status: RequirementStatus;
}

export const TONE_BY_STATUS: Record<RequirementStatus, Tone> = {
  expired: "danger",
  resubmission_requested: "accent",
  expiring: "warning",
  missing: "neutral",
  submitted: "success",
  not_required: "neutral",
};

/** The statuses that call for an upload, most urgent first. */
const ACTION_STATUSES = ["expired", "resubmission_requested", "expiring", "missing"] as const;
const STATUS_ORDER: RequirementStatus[] = [...ACTION_STATUSES, "submitted", "not_required"];

export function needsAction({ status }: HasStatus): boolean {
  return status !== "submitted" && status !== "not_required";
}

export function compareUrgency(left: HasStatus, right: HasStatus): number {
  return STATUS_ORDER.indexOf(left.status) - STATUS_ORDER.indexOf(right.status);
}

/** Orders `groups` by their most urgent item. `listItems` must return that item first. */
export function sortByMostUrgent<Group>(
  groups: Group[],
  listItems: (group: Group) => HasStatus[],
): Group[] {
  return groups
    .map((group) => ({ group, status: listItems(group).find(needsAction)?.status ?? "submitted" }))
    .sort(compareUrgency)
    .map(({ group }) => group);
}

export function countWithStatus(items: HasStatus[], ...statuses: RequirementStatus[]): number {
  return items.filter(({ status }) => statuses.includes(status)).length;
}

/** An expiring document is still valid, so it counts as on file. */
export function getProgress(items: HasStatus[]): { onFileCount: number; requiredCount: number } {
  return {
    onFileCount: countWithStatus(items, "submitted", "expiring"),
    requiredCount: items.length - countWithStatus(items, "not_required"),
  };
}

function listCounts(items: HasStatus[]): string[] {
  return ACTION_STATUSES.flatMap((status) => {
    const count = countWithStatus(items, status);
    return count > 0 ? [i18n.t(`documents.count.${status}`, { count })] : [];
  });
}

/** "1 expired · 2 missing", or "All on file". */
export function describeCounts(items: HasStatus[]): string {
  const counts = listCounts(items);
  if (counts.length > 0) return counts.join(" · ");
  return i18n.t(`documents.count.${getProgress(items).requiredCount > 0 ? "complete" : "none"}`);
}

/** For a tile or a pill: "2 missing", or "3 to upload" when the statuses differ. */
export function summarizeCounts(items: HasStatus[]): string {
  if (listCounts(items).length <= 1) return describeCounts(items);
  return i18n.t("documents.count.mixed", { count: items.filter(needsAction).length });
}

/** The line under a row's title, such as "Expires in 14 days". */
export function describeStatus(
  status: RequirementStatus,
  expiresAt: string | null,
  today: string,
): string | undefined {
  if (status === "not_required") return undefined;
  if (status === "missing") return i18n.t("documents.summary.missing");
  if (status === "resubmission_requested") return i18n.t("documents.summary.resubmission");
  if (expiresAt === null) return i18n.t("documents.summary.noExpiry");
  if (status === "expiring") {
    return i18n.t("documents.summary.expiring", { when: formatRelativeDays(expiresAt, today) });
  }
  const isThisYear = expiresAt.slice(0, 4) === today.slice(0, 4);
  const date = formatDate(expiresAt, isThisYear ? "short" : "medium");
  return i18n.t(`documents.summary.${status === "expired" ? "expired" : "valid"}`, { date });
}
