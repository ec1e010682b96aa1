import { ShieldCross, ShieldTick, UserRemove, UserTick, type Icon } from "iconsax-react-nativejs";

import type { MemberResponse, MemberUpdate } from "../../../api/generated/types.gen";

export type AccessAction = "promote" | "demote" | "stepDown" | "deactivate" | "reactivate";

interface AccessActionDefinition {
  icon: Icon;
  update: MemberUpdate;
  isDestructive: boolean;
}

export const ACCESS_ACTIONS: Record<AccessAction, AccessActionDefinition> = {
  promote: { icon: ShieldTick, update: { role: "admin" }, isDestructive: false },
  demote: { icon: ShieldCross, update: { role: "worker" }, isDestructive: false },
  stepDown: { icon: ShieldCross, update: { role: "worker" }, isDestructive: true },
  deactivate: { icon: UserRemove, update: { active: false }, isDestructive: true },
  reactivate: { icon: UserTick, update: { active: true }, isDestructive: false },
};

/** The changes to `member` that the server allows an admin. Leaving is in Settings. */
export function listAccessActions(
  member: MemberResponse,
  { isSelf, hasOtherAdmin }: { isSelf: boolean; hasOtherAdmin: boolean },
): AccessAction[] {
  if (!member.active) return ["reactivate"];
  if (isSelf) return hasOtherAdmin ? ["stepDown"] : [];
  if (member.isCreator) return member.role === "admin" ? [] : ["promote"];
  return [member.role === "admin" ? "demote" : "promote", "deactivate"];
}
