import { useNavigation } from "@react-navigation/native";
import { Edit, Profile2User } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Card, EmptyState, Header, IconButton, ListScreen } from "../../components";
import { useChat } from "../../services/chat/ChatContext";
import { useThreadsQuery } from "../../services/chat/hooks";
import { usePermissionPrompt } from "../notifications/PermissionCard";
import { ThreadRow } from "./ThreadRow";

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const permissionPrompt = usePermissionPrompt();
  const query = useThreadsQuery();
  const drafts = useStore(useChat().drafts, (state) => state.data);
  const outboxEntries = useStore(useChat().outbox.store, (state) => state.data);
  // Opening a direct thread creates it for both members, so it is listed once it has content.
  const threads = query.data?.filter(
    ({ id, type, lastMessage }) =>
      type === "channel" ||
      lastMessage ||
      drafts[id] ||
      outboxEntries.some((entry) => entry.threadId === id),
  );
  const unreadCount = threads?.reduce((sum, thread) => sum + thread.unreadCount, 0);
  const openNewMessage = (): void => navigation.navigate("NewMessage");

  const directThreadPrompt = (
    <Card>
      <EmptyState
        icon={Profile2User}
        title={t("chat.list.emptyTitle")}
        message={t("chat.list.emptyMessage")}
        action={{ label: t("chat.list.emptyAction"), variant: "tinted", onPress: openNewMessage }}
      />
    </Card>
  );

  return (
    <ListScreen
      header={
        <Header
          title={t("navigation.Messages")}
          status={
            threads &&
            (unreadCount ? t("chat.unread", { count: unreadCount }) : t("chat.list.caughtUp"))
          }
          trailing={<IconButton icon={Edit} label={t("chat.new.title")} onPress={openNewMessage} />}
        />
      }
      listHeader={permissionPrompt}
      query={query}
      items={threads}
      getKey={(thread) => thread.id}
      renderItem={(thread) => <ThreadRow thread={thread} draft={drafts[thread.id]} />}
      empty={directThreadPrompt}
      listFooter={threads?.length === 1 && directThreadPrompt}
    />
  );
}
