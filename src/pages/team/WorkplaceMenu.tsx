import { useNavigation } from "@react-navigation/native";
import { ArchiveBox, ClipboardText, LogoutCurve, Setting2 } from "iconsax-react-nativejs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MenuRow, RowGroup, SectionTitle } from "../../components";
import { useIsActiveAdmin } from "../../routes/conditions";
import { useMembership } from "../../services/session/AccountProvider";
import { LeaveSheet } from "./LeaveSheet";

/** The section of Settings about the selected workplace. */
export function WorkplaceMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const isAdmin = useIsActiveAdmin();
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <>
      <SectionTitle title={membership.workplace.name} />
      <RowGroup>
        {isAdmin && (
          <MenuRow
            icon={Setting2}
            label={t("team.settings.title")}
            onPress={() => navigation.navigate("WorkplaceSettings")}
          />
        )}
        {isAdmin && (
          <MenuRow
            icon={ArchiveBox}
            label={t("privacy.exports.title")}
            onPress={() => navigation.navigate("MemberExports")}
          />
        )}
        <MenuRow
          icon={ClipboardText}
          label={t("team.history.own")}
          onPress={() => navigation.navigate("History", { membershipId: membership.id })}
        />
        {membership.active && (
          <MenuRow
            destructive
            icon={LogoutCurve}
            label={t("team.leave.label")}
            onPress={() => setIsLeaving(true)}
          />
        )}
      </RowGroup>
      <LeaveSheet visible={isLeaving} onClose={() => setIsLeaving(false)} />
    </>
  );
}
