import { useNavigation } from "@react-navigation/native";
import { Calendar } from "iconsax-react-nativejs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MenuRow, RowGroup, SectionTitle } from "../../../components";
import { useMembership } from "../../../services/session/AccountProvider";
import { OwnFilesRow } from "../../files/OwnFilesRow";
import { OwnClockCard } from "../clock/OwnClockCard";

export function OwnTimeSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: membershipId } = useMembership();
  return (
    <>
      <SectionTitle title={t("team.home.yourTime")} />
      <OwnClockCard />
      <RowGroup>
        <MenuRow
          icon={Calendar}
          label={t("team.home.yourRecords")}
          onPress={() => navigation.navigate("MemberRecords", { membershipId })}
        />
        <OwnFilesRow />
      </RowGroup>
    </>
  );
}
