import { Clock, CloudChange, type Icon, Messages2, Profile2User } from "iconsax-react-nativejs";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import type { DeletionWorkplace } from "../../api/generated/types.gen";
import type { Destination } from "../../routes/navigation";
import { OUTBOX_STORE } from "../../services/chat/outbox";
import { useAccount } from "../../services/session/AccountProvider";
import { useUserStore } from "../../services/storage/UserStoreProvider";
import { TAP_QUEUE_STORE } from "../../services/taps/tapQueue";
import { formatDate } from "../../utils";
import { useIsAccountLocked } from "./queries";

/** Something to do before a deletion request, and the screen on which it is done. */
export interface Blocker {
  key: string;
  icon: Icon;
  title: string;
  subtitle: string;
  workplaceId: string;
  destination: Destination;
}

function getTab(screen: "Home" | "Messages" | "Workers"): Destination {
  return { name: "Tabs", params: { screen } };
}

/** Returns the blockers by workplace: those that the server reports, and this phone's queues. */
export function useBlockers(workplaces: DeletionWorkplace[]): Blocker[] {
  const { t } = useTranslation();
  const { memberships } = useAccount();
  const isLocked = useIsAccountLocked();
  const taps = useStore(useUserStore(TAP_QUEUE_STORE), ({ data }) => data.pending);
  const messages = useStore(useUserStore(OUTBOX_STORE), ({ data }) => data);

  return workplaces.flatMap(({ workplaceId, name: workplace, openShiftDate, needsHandover }) => {
    // A former member has no Home and no chat, and ends a shift with a correction.
    const member = memberships.find((item) => item.active && item.workplaceId === workplaceId);
    const tapCount = taps.filter((tap) => tap.workplaceId === workplaceId).length;
    const messageCount = messages.filter(({ senderId }) => senderId === member?.id).length;
    const blockers: Omit<Blocker, "key" | "workplaceId">[] = [];

    if (tapCount > 0) {
      blockers.push({
        icon: CloudChange,
        title: t("settings.unsent.taps", { count: tapCount }),
        subtitle: t("privacy.blockers.tapsMessage"),
        destination: member ? getTab("Home") : { name: "Tabs", params: { screen: "Records" } },
      });
    }
    if (openShiftDate) {
      const date = formatDate(openShiftDate, "short");
      blockers.push({
        icon: Clock,
        title: t("privacy.blockers.openShift"),
        subtitle: t("privacy.blockers.openShiftMessage", { workplace, date }),
        destination: member
          ? getTab("Home")
          : { name: "DayDetail", params: { date: openShiftDate } },
      });
    }
    if (messageCount > 0) {
      blockers.push({
        icon: Messages2,
        title: t("settings.unsent.messages", { count: messageCount }),
        subtitle: t("privacy.blockers.messagesMessage"),
        destination: getTab("Messages"),
      });
    }
    if (needsHandover) {
      blockers.push({
        icon: Profile2User,
        title: t("privacy.blockers.handover"),
        subtitle: t(`privacy.blockers.${isLocked ? "handoverWhileLocked" : "handoverMessage"}`, {
          workplace,
        }),
        destination: getTab("Workers"),
      });
    }
    return blockers.map((item) => ({ ...item, workplaceId, key: `${workplaceId}:${item.title}` }));
  });
}
