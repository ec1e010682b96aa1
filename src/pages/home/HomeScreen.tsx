import { useQueryClient } from "@tanstack/react-query";
import { CloudCross } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner, QueryState, Screen, TileRow } from "../../components";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useClockQuery } from "../../services/taps/useClock";
import { MessagesTile } from "../chat/MessagesTile";
import { ContractTile } from "../contracts/ContractTile";
import { DocumentsTile } from "../documents/DocumentsTile";
import { DeletionCard } from "../privacy/DeletionNotice";
import { useIsAccountLocked } from "../privacy/queries";
import { ClockCard, ClockCardSkeleton } from "./clock/ClockCard";
import { ClockNotices, OverdueShiftBanner } from "./clock/ClockNotices";
import { EstimateRow } from "./EstimateRow";
import { HomeDateRow, HomeHeader } from "./HomeHeader";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const clockQuery = useClockQuery();
  const isOnline = useIsOnline();
  const isLocked = useIsAccountLocked();

  // Notices about taps go under the clock, so that a tap or a sync does not move the button.
  return (
    <Screen
      header={<HomeHeader />}
      offlineBanner={false}
      onRefresh={() => queryClient.refetchQueries({ type: "active" })}
    >
      <HomeDateRow />
      <DeletionCard />
      <QueryState query={clockQuery} skeleton={isLocked ? <></> : <ClockCardSkeleton />}>
        {(clock) => (
          <>
            <OverdueShiftBanner clock={clock} />
            {!isLocked && <ClockCard clock={clock} />}
            <ClockNotices clock={clock} />
            {!isOnline && !isLocked && clock.pendingTaps.length === 0 && (
              <Banner icon={CloudCross} message={t("home.sync.offline")} />
            )}
          </>
        )}
      </QueryState>
      <TileRow>
        <MessagesTile />
        <DocumentsTile />
        <ContractTile />
      </TileRow>
      <EstimateRow />
    </Screen>
  );
}
