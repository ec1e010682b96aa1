import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { listThreadsOptions } from "../../api/generated/@tanstack/react-query.gen";
import type { MessageResponse, ThreadResponse } from "../../api/generated/types.gen";
import { useSocketEvent } from "../../api/SocketProvider";
import { navigationRef } from "../../routes/navigation";
import { useNotificationBanner } from "../notifications/useNotificationBanner";
import { useAccount } from "../session/AccountProvider";
import { findCachedThread } from "./threadListCache";

function isOnScreen({ threadId, parentId }: MessageResponse): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  if (route?.name === "Comments") return route.params.messageId === parentId;
  return route?.name === "Thread" && route.params.threadId === threadId;
}

/** Shows a banner for another member's message, unless it is on screen or its thread is muted. */
export function useMessageBanners(): void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showBanner = useNotificationBanner();
  const { memberships } = useAccount();

  /** The thread is new, or in a workplace that this phone has not opened. */
  async function fetchThread(threadId: string): Promise<ThreadResponse | undefined> {
    const workplaceIds = memberships.filter(({ active }) => active).map((item) => item.workplaceId);
    await Promise.all(
      workplaceIds.map((workplaceId) =>
        queryClient.prefetchQuery({
          ...listThreadsOptions({ query: { workplaceId } }),
          staleTime: 0,
        }),
      ),
    );
    return findCachedThread(queryClient, threadId);
  }

  async function showMessageBanner(message: MessageResponse): Promise<void> {
    const { threadId, parentId } = message;
    const thread = findCachedThread(queryClient, threadId) ?? (await fetchThread(threadId));
    if (!thread || thread.isMuted || isOnScreen(message)) return;
    const name = message.senderName ?? t("chat.formerMember");
    const text = message.text || t("chat.photo");
    showBanner({
      category: "messages",
      title: thread.title,
      body: thread.type === "channel" ? t("chat.nameAndText", { name, text }) : text,
      target: { type: "chat_message", workplaceId: thread.workplaceId, threadId, parentId },
    });
  }

  useSocketEvent("message:new", (message) => {
    if (!memberships.some(({ id }) => id === message.senderId)) void showMessageBanner(message);
  });
}
