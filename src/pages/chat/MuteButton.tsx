import { useMutation, useQueryClient } from "@tanstack/react-query";
import { Notification } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { updateThreadMutation } from "../../api/generated/@tanstack/react-query.gen";
import type { ThreadResponse } from "../../api/generated/types.gen";
import { IconButton, showErrorToast, showToast } from "../../components";
import { cacheThread } from "../../services/chat/threadListCache";
import { MutedIcon } from "./MutedIcon";

export function MuteButton({ thread }: { thread: ThreadResponse }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    ...updateThreadMutation(),
    onSuccess(updatedThread) {
      cacheThread(queryClient, updatedThread);
      showToast(
        updatedThread.isMuted
          ? { title: t("chat.thread.mutedTitle"), message: t("chat.thread.mutedMessage") }
          : { title: t("chat.thread.unmutedTitle") },
      );
    },
    onError: showErrorToast,
  });

  return (
    <IconButton
      icon={thread.isMuted ? MutedIcon : Notification}
      label={t(thread.isMuted ? "chat.thread.unmute" : "chat.thread.mute")}
      color={thread.isMuted ? "accent" : undefined}
      busy={isPending}
      onPress={() => mutate({ path: { threadId: thread.id }, body: { isMuted: !thread.isMuted } })}
    />
  );
}
