import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Screen, TileRow } from "../../components";
import { AdminContractsTile } from "../contracts/AdminContractsTile";
import { CorrectionsTile } from "../corrections/CorrectionsTile";
import { AdminDocumentsTile } from "../documents/AdminDocumentsTile";
import { DeletionCard } from "../privacy/DeletionNotice";
import { InviteCard } from "../team/InviteCard";
import { useColleagues } from "../team/queries";
import { AttentionSection } from "./admin/AttentionSection";
import { OffSection } from "./admin/OffSection";
import { OwnTimeSection } from "./admin/OwnTimeSection";
import { SetupChecklist } from "./admin/SetupChecklist";
import { WorkingSection } from "./admin/WorkingSection";
import { HomeDateRow, HomeHeader } from "./HomeHeader";

/** With more colleagues than this, the invite code is on the Workers tab only. */
const SMALL_TEAM_COLLEAGUE_COUNT = 3;

export function AdminHomeScreen(): ReactNode {
  const queryClient = useQueryClient();
  const colleagueCount = useColleagues()?.length ?? Infinity;
  const isAlone = colleagueCount === 0;

  return (
    <Screen
      header={<HomeHeader />}
      onRefresh={() => queryClient.refetchQueries({ type: "active" })}
    >
      <HomeDateRow />
      <DeletionCard />
      {isAlone && <InviteCard />}
      <SetupChecklist />
      <TileRow>
        <CorrectionsTile />
        <AdminDocumentsTile />
        <AdminContractsTile />
      </TileRow>
      <WorkingSection />
      <AttentionSection />
      <OwnTimeSection />
      <OffSection />
      {!isAlone && colleagueCount <= SMALL_TEAM_COLLEAGUE_COUNT && <InviteCard />}
    </Screen>
  );
}
