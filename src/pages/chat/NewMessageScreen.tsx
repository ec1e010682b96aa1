import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { People, SearchNormal1 } from "iconsax-react-nativejs";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import {
  listMembershipsOptions,
  openDirectThreadMutation,
} from "../../api/generated/@tanstack/react-query.gen";
import {
  Avatar,
  EmptyState,
  Header,
  ListRow,
  ListScreen,
  SearchField,
  showErrorToast,
} from "../../components";
import { useThreadsQuery } from "../../services/chat/hooks";
import { cacheThread } from "../../services/chat/threadListCache";
import { useMembership } from "../../services/session/AccountProvider";
import { useTheme } from "../../theme";
import { matchesSearch } from "../../utils";

export function NewMessageScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { id: ownId, workplaceId } = useMembership();
  const [search, setSearch] = useState("");
  const { data: threads } = useThreadsQuery();
  const query = useQuery(listMembershipsOptions({ query: { workplaceId } }));
  const colleagues = query.data?.items.filter(({ id, active }) => active && id !== ownId);
  const creation = useMutation({
    ...openDirectThreadMutation(),
    onSuccess: (thread) => cacheThread(queryClient, thread),
    onError: showErrorToast,
  });

  function showThread({ id }: { id: string }): void {
    navigation.dispatch(StackActions.replace("Thread", { threadId: id }));
  }

  function openThread(membershipId: string): void {
    const thread = threads?.find(({ peerId }) => peerId === membershipId);
    if (thread) showThread(thread);
    else creation.mutate({ body: { membershipId } }, { onSuccess: showThread });
  }

  return (
    <ListScreen
      header={
        <>
          <Header title={t("chat.new.title")} status={t("chat.new.status")} />
          <SearchField label={t("chat.new.search")} value={search} onChangeText={setSearch} />
        </>
      }
      grouped
      query={query}
      items={colleagues?.filter(({ displayName }) => matchesSearch(displayName, search))}
      getKey={(member) => member.id}
      renderItem={({ id, displayName, role }) => {
        const isOpening = creation.isPending && creation.variables.body.membershipId === id;
        return (
          <ListRow
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={role === "admin" ? t("chat.new.admin") : undefined}
            trailing={isOpening && <ActivityIndicator aria-hidden color={colors.primary} />}
            chevron={!isOpening}
            aria-busy={isOpening}
            onPress={() => openThread(id)}
          />
        );
      }}
      empty={
        colleagues?.length ? (
          <EmptyState
            icon={SearchNormal1}
            title={t("common.noMatches.title")}
            message={t("common.noMatches.message")}
          />
        ) : (
          <EmptyState
            icon={People}
            title={t("chat.new.emptyTitle")}
            message={t("chat.new.emptyMessage")}
          />
        )
      }
    />
  );
}
