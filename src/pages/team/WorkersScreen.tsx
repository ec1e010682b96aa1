import { useNavigation } from "@react-navigation/native";
import { ClipboardText, People, SearchNormal1, Setting2 } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  EmptyState,
  Header,
  IconButton,
  ListScreen,
  SearchField,
  SegmentedControl,
} from "../../components";
import { matchesSearch } from "../../utils";
import { InviteCard } from "./InviteCard";
import { MemberRow } from "./MemberRow";
import { useMembersQuery, useRosterQuery } from "./queries";

type MemberFilter = "current" | "former";

export function WorkersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membersQuery = useMembersQuery();
  const rosterQuery = useRosterQuery();
  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState<MemberFilter>("current");

  const members = membersQuery.data ?? [];
  const currentMembers = members.filter((member) => member.active);
  const formerMembers = members.filter((member) => !member.active);
  const openShifts = new Map(
    rosterQuery.data?.members.map((member) => [member.membershipId, member.openShift]),
  );
  const isSearching = searchText.trim() !== "";

  function listVisibleMembers(): typeof members {
    if (isSearching) {
      return [...currentMembers, ...formerMembers].filter((member) =>
        matchesSearch(member.displayName, searchText),
      );
    }
    return filter === "former" && formerMembers.length > 0 ? formerMembers : currentMembers;
  }

  function getStatus(): string | undefined {
    if (!membersQuery.data) return undefined;
    const memberCount = t("team.workers.members", { count: currentMembers.length });
    const count = [...openShifts.values()].filter(Boolean).length;
    return count > 0 ? t("team.workers.status", { members: memberCount, count }) : memberCount;
  }

  return (
    <ListScreen
      grouped
      header={
        <>
          <Header
            title={t("navigation.Workers")}
            status={getStatus()}
            trailing={
              <>
                <IconButton
                  icon={ClipboardText}
                  label={t("team.history.workplace")}
                  onPress={() => navigation.navigate("History", {})}
                />
                <IconButton
                  icon={Setting2}
                  label={t("team.settings.title")}
                  onPress={() => navigation.navigate("WorkplaceSettings")}
                />
              </>
            }
          />
          {members.length > 1 && (
            <SearchField
              label={t("team.workers.search")}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </>
      }
      listHeader={
        !isSearching && (
          <>
            <InviteCard />
            {formerMembers.length > 0 && (
              <SegmentedControl<MemberFilter>
                options={[
                  { value: "current", label: t("team.workers.current") },
                  {
                    value: "former",
                    label: t("team.workers.former", { count: formerMembers.length }),
                  },
                ]}
                value={filter}
                onChange={setFilter}
              />
            )}
          </>
        )
      }
      query={membersQuery}
      onRefresh={() => Promise.all([membersQuery.refetch(), rosterQuery.refetch()])}
      items={listVisibleMembers()}
      getKey={(member) => member.id}
      renderItem={(member) => <MemberRow member={member} openShift={openShifts.get(member.id)} />}
      empty={
        <EmptyState
          icon={SearchNormal1}
          tone="neutral"
          title={t("common.noMatches.title")}
          message={t("common.noMatches.message")}
        />
      }
      listFooter={
        members.length === 1 && (
          <EmptyState
            icon={People}
            title={t("team.workers.aloneTitle")}
            message={t("team.workers.aloneMessage")}
          />
        )
      }
    />
  );
}
